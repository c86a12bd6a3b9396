// What the console's lists and pages have in common.
import { sql } from "kysely";
import * as s from "../../http/schema.js";
import { vehicleDescription } from "../catalog/schemas.js";

export const CustomerSummary = s.record({
  id: s.id,
  name: s.string,
  email: s.nullable(s.string),
  phone: s.string,
});

/** A subquery, not a join, so that it runs only for the rows of the page. */
export const CUSTOMER = sql`(select json_build_object('id', id, 'name', name, 'email', email,
  'phone', phone) from users where users.id = user_id)`.as("customer");

export const withCustomer = (record, extra) =>
  s.record({ ...record.properties, customer: CustomerSummary, ...extra });

export const aboutSubscription = {
  vehicle: s.record(vehicleDescription),
  timeZone: s.string,
};

export const searchQuery = (filters) => s.listQuery({}, { q: s.text(200), ...filters });
