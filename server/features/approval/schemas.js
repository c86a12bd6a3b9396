import * as s from "../../http/schema.js";

export const licenseFields = {
  fullName: s.field("fullName"),
  licenseNumber: s.field("licenseNumber"),
  dob: s.day,
  expiry: s.day,
  issuingState: s.field("issuingState"),
};

export const LicenseScan = s.record({
  id: s.id,
  userId: s.id,
  frontImageRef: s.id,
  backImageRef: s.id,
  ...licenseFields,
  decision: s.oneOf(["pending", "approved", "declined"]),
  reason: s.nullable(s.string),
  limitCents: s.nullable(s.integer),
  createdAt: s.instant,
});

export const OwnScan = s.record({ ...LicenseScan.properties, expired: s.boolean });
