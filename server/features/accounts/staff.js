import { fieldError } from "../../../rules/fields.js";
import { updateRow } from "../../db/rows.js";
import { SetupError } from "../../errors.js";
import { createUser, findByEmail } from "./accounts.js";

/** Makes a staff account. Answers false if one already has that email. */
export async function addStaff(ctx, { name = "Support", email, password }) {
  const problem = fieldError("email", email) ?? fieldError("password", password);
  if (problem) throw new SetupError(`The staff account was not made. ${problem}`);
  const exists = async () => {
    const user = await findByEmail(ctx.db, email);
    // Anyone can sign up under any email, so a customer's account is never promoted.
    if (user?.role === "customer")
      throw new SetupError(
        `${email} belongs to a customer, so it cannot be made staff. Use another email.`,
      );
    return Boolean(user);
  };
  if (await exists()) return false;
  try {
    await createUser(ctx, { name, email, password, role: "staff" });
    return true;
  } catch (error) {
    if (await exists()) return false;
    throw error;
  }
}

/** Makes the account that the settings name. Having removed it must not stop the next start. */
export async function ensureFirstStaff(ctx) {
  const { staffEmail: email, staffPassword: password } = ctx.config;
  if (!email) return;
  if ((await findByEmail(ctx.db, email))?.role === "customer") {
    ctx.log.warn("STAFF_EMAIL belongs to an account that is not staff, and is ignored");
  } else {
    await addStaff(ctx, { email, password });
  }
}

/** Takes console access away at once. The account stays, since its actions are on record. */
export async function removeStaff(ctx, email) {
  const user = await findByEmail(ctx.db, email);
  if (user?.role !== "staff") throw new SetupError(`${email} has no staff account.`);
  await updateRow(ctx.db, "users", user.id, { role: "customer" });
}
