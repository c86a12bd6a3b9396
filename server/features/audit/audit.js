import { sql } from "kysely";

/**
 * Records what a staff member did, in the transaction that does it. `subject` is the record it
 * touched, such as `["subscription", id]`. Details outlive the account, so keep personal data out.
 */
export const recordAudit = (ctx, trx, staff, action, [subjectType, subjectId], detail = {}) =>
  trx
    .insertInto("auditEvents")
    .values({
      staffId: staff.id,
      action,
      subjectType,
      subjectId: String(subjectId),
      detail: JSON.stringify(detail),
      createdAt: ctx.clock.now(),
    })
    .execute();

/** The same for many records at once. `entries` is a query for `id` and `detail`. */
export const recordAuditForEach = (ctx, trx, staff, action, subjectType, entries) =>
  sql`insert into audit_events (staff_id, action, subject_type, subject_id, detail, created_at)
    select ${staff.id}, ${action}, ${subjectType}, id::text, detail, ${ctx.clock.now()}
    from (${entries}) as entries`.execute(trx);
