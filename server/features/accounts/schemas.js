import { LINK_STATUSES } from "../../../rules/driver-link.js";
import * as s from "../../http/schema.js";

export const User = s.record({
  id: s.id,
  authId: s.id,
  role: s.oneOf(["customer", "staff"]),
  name: s.string,
  email: s.nullable(s.string),
  phone: s.string,
  marketId: s.nullable(s.string),
  approvalStatus: s.oneOf(["none", "pending", "approved", "declined"]),
  approvedMonthlyLimitCents: s.nullable(s.integer),
  driverLinked: s.boolean,
  driverAccountId: s.nullable(s.string),
  driverLinkStatus: s.oneOf(LINK_STATUSES),
  linkRevision: s.integer,
  paymentCustomerId: s.nullable(s.string),
  notifyByEmail: s.boolean,
  notifyOnDevice: s.boolean,
  createdAt: s.instant,
});
