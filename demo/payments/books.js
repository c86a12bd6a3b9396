import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import { DAY, later } from "../../server/clock.js";
import { conflict, found, Refusal, wrongState } from "../../server/errors.js";
import { randomToken } from "../../server/secrets.js";
import { methodByRef, readMethod } from "./test-methods.js";

const TABLE = "providerIntents";
const DETACHED = "providerDetachedMethods";
const BANK_MS = 2 * DAY;
const SETTLED = { settlesAt: null, settleDueAt: null };
const CHANGES_A_PAGE = 500;

export const DISPUTE_STATUSES = ["reversed", "succeeded"];

/** The statuses in which the operator has the money. */
export const HOLDING_MONEY = ["succeeded", "refund_pending", "refund_failed"];

const ending = (failureMessage = null) => ({
  status: failureMessage ? "failed" : "succeeded",
  failureMessage,
});

/** The stand-in provider's intents and how their status moves. */
export function createBooks({ db, clock }) {
  const findBy = (column, value) =>
    db.selectFrom(TABLE).selectAll().where(column, "=", value).executeTakeFirst();

  /** Changes an intent only if it is still as it was read. */
  const move = ({ id, changeSeq }, changes) =>
    db
      .updateTable(TABLE)
      .set({ ...changes, changeSeq: sql`default` })
      .where("id", "=", id)
      .where("changeSeq", "=", changeSeq)
      .returningAll()
      .executeTakeFirst();

  function awaitingBank(status) {
    const settlesAt = later(clock.now(), BANK_MS);
    return { status, settlesAt, settleDueAt: settlesAt };
  }

  const collect = (method, amountCents, failure) => ({
    methodRef: method.ref,
    ...(method.kind === "bank" && amountCents > 0 ? awaitingBank("processing") : ending(failure)),
  });

  async function get(id) {
    const intent = found(await findBy("id", id), "intent");
    if (!intent.settlesAt || intent.settlesAt > clock.now()) return intent;
    const isDebit = intent.status === "processing";
    const end = isDebit ? ending(methodByRef(intent.methodRef).later) : { status: "refund_failed" };
    await move(intent, { ...end, ...SETTLED });
    return get(id);
  }

  /** Makes the changes that `changesFor(intent)` answers, if any. */
  async function change(id, changesFor) {
    const intent = await get(id);
    const changes = changesFor(intent);
    return changes ? ((await move(intent, changes)) ?? change(id, changesFor)) : intent;
  }

  // As real providers do, it refuses a key that comes back with other parameters.
  async function addOnce(idempotencyKey, wanted, outcome) {
    const request = JSON.stringify(Object.entries(wanted).sort());
    const first = await findBy("idempotencyKey", idempotencyKey);
    if (first && (first.request ?? request) !== request) {
      throw conflict("key_in_use", "This key was used with other parameters.");
    }
    if (first) return get(first.id);
    const { customerKey, amountCents, methods = [] } = wanted;
    const id = `pi_${randomBytes(12).toString("hex")}`;
    const added = await db
      .insertInto(TABLE)
      .values({
        id,
        idempotencyKey,
        request,
        customerKey,
        amountCents,
        methods,
        ...(await outcome()),
      })
      .onConflict((taken) => taken.column("idempotencyKey").doNothing())
      .returningAll()
      .executeTakeFirst();
    return added ?? addOnce(idempotencyKey, wanted, outcome);
  }

  const bySecret = async (secret) => found(await findBy("clientSecret", secret), "payment");

  const savedAs = (customerKey, methodRef) => (saved) => saved.and({ customerKey, methodRef });

  // A program that says nothing of the bank's prompt stands for a holder who approves it.
  async function confirm({ clientSecret, bankPrompt = "approve", ...entered }) {
    const spent = wrongState("This payment was cancelled or already made. Go back to the app.");
    const intent = await bySecret(clientSecret);
    if (intent.status !== "open") throw spent;
    const method = readMethod(entered, intent.methods, clock.now());
    if (method.asksHolder && bankPrompt === "show") {
      throw new Refusal(402, "confirmation_needed", "Your bank wants you to confirm this.");
    }
    const denied = method.asksHolder && bankPrompt === "deny";
    const failure = denied ? "You did not confirm this payment with your bank." : method.sheet;
    const confirmed = await move(intent, collect(method, intent.amountCents, failure));
    if (!confirmed) throw spent;
    if (!failure)
      await db.deleteFrom(DETACHED).where(savedAs(intent.customerKey, method.ref)).execute();
    return confirmed;
  }

  async function chargeOutcome({ customerKey, amountCents, methodRef }) {
    const method = methodByRef(methodRef);
    const detached = db.selectFrom(DETACHED).selectAll().where(savedAs(customerKey, methodRef));
    if (!method || (await detached.executeTakeFirst())) {
      throw new Refusal(400, "no_such_method", "This customer has no such payment method.");
    }
    if (method.asksHolder) return { methodRef, status: "open" };
    return collect(method, amountCents, method.later);
  }

  const refund = (id, key) =>
    change(id, ({ status, refundKeys, methodRef }) => {
      if (!["succeeded", "refund_failed"].includes(status) || refundKeys.includes(key)) return;
      const { refundFails } = methodByRef(methodRef);
      const outcome = refundFails ? awaitingBank("refund_pending") : { status: "refunded" };
      return { ...outcome, refundKeys: [...refundKeys, key] };
    });

  // A reversal also ends a refund that was on its way.
  const decideDispute = (id, wanted) =>
    change(id, ({ status, refundKeys }) => {
      const holding = HOLDING_MONEY.includes(status);
      if (!holding && status !== "reversed") throw wrongState(`This payment is ${status}.`);
      if (wanted === "reversed") return holding && { status: "reversed", ...SETTLED };
      return !holding && { status: refundKeys.length > 0 ? "refund_failed" : "succeeded" };
    });

  async function detachMethod(id) {
    const intent = await get(id);
    const { customerKey, methodRef } = intent;
    await db
      .insertInto(DETACHED)
      .values({ customerKey, methodRef })
      .onConflict((again) => again.doNothing())
      .execute();
    return intent;
  }

  // The lock waits for changes that have a number but are not committed, so that none is skipped.
  const changesAfter = (changeSeq) =>
    db.transaction().execute(async (trx) => {
      await sql`lock table provider_intents in share mode`.execute(trx);
      const changed = trx.selectFrom(TABLE).selectAll().where("changeSeq", ">", changeSeq);
      return changed.orderBy("changeSeq").limit(CHANGES_A_PAGE).execute();
    });

  return {
    get,
    bySecret,
    byKey: async (key) => get(found(await findBy("idempotencyKey", key), "intent").id),
    confirm,
    create: (key, wanted) =>
      addOnce(key, wanted, () => ({ status: "open", clientSecret: randomToken() })),
    charge: (key, wanted) => addOnce(key, wanted, () => chargeOutcome(wanted)),
    cancel: (id) => change(id, ({ status }) => status === "open" && { status: "cancelled" }),
    refund,
    decideDispute,
    detachMethod,
    changesAfter,
  };
}
