import { DAY, later } from "../../server/clock.js";
import { findRow } from "../../server/db/rows.js";
import { found, wrongState } from "../../server/errors.js";
import { randomToken } from "../../server/secrets.js";
import { methodByRef, readMethod } from "./test-methods.js";

const TABLE = "providerIntents";
const DEBIT_MS = 2 * DAY;
const SETTLED = { settlesAt: null, settleDueAt: null };

const ending = (failureMessage = null) => ({
  status: failureMessage ? "failed" : "succeeded",
  failureMessage,
});

/** The stand-in provider's intents and how their status moves. */
export function createBooks({ db, clock }) {
  /** Changes an intent only if it still has the status `from`. */
  const move = (id, from, changes) =>
    db
      .updateTable(TABLE)
      .set(changes)
      .where("id", "=", id)
      .where("status", "=", from)
      .returningAll()
      .executeTakeFirst();

  function collect(method, amountCents, failure) {
    if (method.kind !== "bank" || amountCents === 0)
      return { methodRef: method.ref, ...ending(failure) };
    const settlesAt = later(clock.now(), DEBIT_MS);
    return { methodRef: method.ref, status: "processing", settlesAt, settleDueAt: settlesAt };
  }

  async function get(id) {
    const intent = found(await findRow(db, TABLE, id), "intent");
    if (intent.status !== "processing" || intent.settlesAt > clock.now()) return intent;
    await move(id, "processing", { ...ending(methodByRef(intent.methodRef).later), ...SETTLED });
    return get(id);
  }

  async function addOnce(idempotencyKey, values) {
    const added = await db
      .insertInto(TABLE)
      .values({ id: `pi_${randomToken().slice(0, 24)}`, idempotencyKey, ...values })
      .onConflict((conflict) => conflict.column("idempotencyKey").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (added) return added;
    const first = db.selectFrom(TABLE).select("id").where("idempotencyKey", "=", idempotencyKey);
    return get((await first.executeTakeFirstOrThrow()).id);
  }

  const bySecret = async (clientSecret) =>
    found(
      await db
        .selectFrom(TABLE)
        .selectAll()
        .where("clientSecret", "=", clientSecret)
        .executeTakeFirst(),
      "payment",
    );

  async function confirm({ clientSecret, ...entered }) {
    const spent = wrongState("This payment was cancelled or already made. Go back to the app.");
    const intent = await bySecret(clientSecret);
    if (intent.status !== "open") throw spent;
    const method = readMethod(entered, intent.methods, clock.now());
    const confirmed = await move(
      intent.id,
      "open",
      collect(method, intent.amountCents, method.sheet),
    );
    if (!confirmed) throw spent;
    return confirmed;
  }

  function charge(key, { customerKey, amountCents, methodRef }) {
    const method = methodByRef(methodRef);
    const outcome = method
      ? collect(method, amountCents, method.later)
      : ending("No payment method is saved.");
    return addOnce(key, { customerKey, amountCents, methods: [], ...outcome });
  }

  const changeIf = (from, status) => async (id) => (await move(id, from, { status })) ?? get(id);

  return {
    get,
    bySecret,
    confirm,
    charge,
    create: (key, request) =>
      addOnce(key, { ...request, status: "open", clientSecret: randomToken() }),
    cancel: changeIf("open", "cancelled"),
    refund: changeIf("succeeded", "refunded"),
    reverse: changeIf("succeeded", "reversed"),
  };
}
