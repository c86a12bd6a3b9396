import { createHash } from "node:crypto";
import { DAY, later, MINUTE } from "../../server/clock.js";
import { insertRow } from "../../server/db/rows.js";
import { randomToken, sha256 } from "../../server/secrets.js";

const CODE_LIFE_MS = 5 * MINUTE;
export const ACCESS_LIFE_MS = 10 * DAY;

const challengeOf = (verifier) => createHash("sha256").update(verifier).digest("base64url");

/** The stand-in partner's codes and tokens. A code and a refresh token each work once. */
export function createGrants({ db, clock }) {
  const take = (table, column, secret) =>
    db.deleteFrom(table).where(column, "=", sha256(secret)).returningAll().executeTakeFirst();

  const takeRefreshToken = (token) => take("partnerGrants", "refreshHash", token);

  async function issueCode(accountId, { challenge, redirectUri }) {
    const code = randomToken();
    const expiresAt = later(clock.now(), CODE_LIFE_MS);
    const row = { codeHash: sha256(code), accountId, challenge, redirectUri, expiresAt };
    await insertRow(db, "partnerCodes", row);
    return code;
  }

  async function takeCode({ code, verifier, redirectUri }) {
    const issued = await take("partnerCodes", "codeHash", code);
    const holds =
      issued?.challenge === challengeOf(verifier) &&
      issued.redirectUri === redirectUri &&
      issued.expiresAt > clock.now();
    return holds ? issued : undefined;
  }

  async function issueTokens(accountId) {
    const [access, refresh] = [randomToken(), randomToken()];
    await insertRow(db, "partnerGrants", {
      accountId,
      accessHash: sha256(access),
      refreshHash: sha256(refresh),
      expiresAt: later(clock.now(), ACCESS_LIFE_MS),
    });
    return {
      token_type: "Bearer",
      access_token: access,
      refresh_token: refresh,
      expires_in: ACCESS_LIFE_MS / 1000,
    };
  }

  const accountOf = (accessToken) =>
    db
      .selectFrom("partnerGrants")
      .innerJoin("partnerAccounts", "partnerAccounts.id", "accountId")
      .selectAll("partnerAccounts")
      .where("accessHash", "=", sha256(accessToken))
      .where("expiresAt", ">", clock.now())
      .executeTakeFirst();

  return { issueCode, takeCode, issueTokens, takeRefreshToken, accountOf };
}
