import { UPFRONT_STATUSES } from "../../../rules/standing.js";
import { STATES } from "../../../rules/subscription-states.js";
import * as s from "../../http/schema.js";
import { vehicleDescription } from "../catalog/schemas.js";

export const appointmentKind = s.oneOf(["delivery", "pickup", "maintenance", "return"]);

export const Appointment = s.record({
  id: s.id,
  subscriptionId: s.id,
  kind: appointmentKind,
  slotStart: s.instant,
  lotId: s.nullable(s.id),
  lotName: s.nullable(s.string),
  address: s.nullable(s.string),
  status: s.oneOf(["booked", "done", "cancelled"]),
  missed: s.boolean,
});

const UpfrontPayment = s.record({
  id: s.id,
  status: s.string,
  processing: s.boolean,
  cancelled: s.boolean,
  failureMessage: s.nullable(s.string),
});

export const Subscription = s.record({
  id: s.id,
  userId: s.id,
  vehicleId: s.id,
  state: s.oneOf(STATES),
  vehicle: s.record({ ...vehicleDescription, plate: s.nullable(s.string) }),
  vehicleAvailable: s.boolean,
  timeZone: s.string,
  today: s.day,
  upfrontCents: s.integer,
  monthlyCents: s.integer,
  standardMonthlyCents: s.integer,
  priceBasis: s.oneOf(["standard", "driver"]),
  offerName: s.nullable(s.string),
  restartMonthlyCents: s.nullable(s.integer),
  mileageAllowance: s.integer,
  holdExpiresAt: s.instant,
  signedAt: s.nullable(s.instant),
  resignReason: s.nullable(s.oneOf(["terms_changed"])),
  cancelReason: s.nullable(
    s.oneOf(["user", "expired", "replaced", "debit_failed", "declined", "staff"]),
  ),
  upfrontPayment: s.nullable(UpfrontPayment),
  upfrontStatus: s.oneOf(UPFRONT_STATUSES),
  cardOnly: s.boolean,
  readyAt: s.nullable(s.instant),
  appointments: s.arrayOf(Appointment),
  roadsideRequest: s.nullable(
    s.record({ note: s.string, located: s.boolean, accuracyMeters: s.nullable(s.integer) }),
  ),
  odometer: s.integer,
  startDate: s.nullable(s.day),
  firstChargeDate: s.day,
  firstChargeIsEstimate: s.boolean,
  nextChargeDate: s.nullable(s.day),
  nextChargeCents: s.nullable(s.integer),
  balanceDueCents: s.integer,
  earliestReturnDate: s.nullable(s.day),
  latestReturnDate: s.nullable(s.day),
  noticeGivenAt: s.nullable(s.instant),
  noticeCancelDeadline: s.nullable(s.instant),
  returnDate: s.nullable(s.day),
  overdue: s.nullable(s.record({ days: s.integer, cents: s.integer })),
  returnedOn: s.nullable(s.day),
  endReason: s.nullable(s.string),
  flagged: s.boolean,
  createdAt: s.instant,
});

/** Options for a route on one subscription that answers with it. */
export const subscriptionRoute = (summary, schema) =>
  s.route(summary, { params: s.idParams, reply: Subscription, ...schema });
