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
