import { LINK_CAUSES, LINK_STATUSES } from "../../../rules/driver-link.js";
import * as s from "../../http/schema.js";
import { Vehicle, vehicleDescription } from "../catalog/schemas.js";

const status = s.oneOf(LINK_STATUSES);
const cause = s.oneOf(LINK_CAUSES);

export const DriverLink = s.record({
  driverLinked: s.boolean,
  driverAccountId: s.nullable(s.string),
  status,
  linkRevision: s.integer,
  cause: s.nullable(cause),
  accountName: s.nullable(s.string),
  linkedAt: s.nullable(s.instant),
  changedAt: s.nullable(s.instant),
  verifiedAt: s.nullable(s.instant),
  lapsesAt: s.nullable({ ...s.instant, description: "Set while the partner is not answering." }),
});

export const LinkEvent = s.record({
  id: s.id,
  status,
  cause,
  accountName: s.string,
  createdAt: s.instant,
});

export const Offer = s.record({
  ...Vehicle.properties,
  savingCents: s.integer,
  weeklyCents: s.integer,
  unlockedByOffer: s.boolean,
});

export const UnlinkPreview = s.record({
  offerCount: s.integer,
  savedOffers: s.arrayOf(Offer),
  subscription: s.nullable(
    s.record({
      id: s.id,
      state: s.string,
      vehicle: s.record(vehicleDescription),
      monthlyCents: s.integer,
      standardMonthlyCents: s.integer,
      priceBasis: s.string,
    }),
  ),
});
