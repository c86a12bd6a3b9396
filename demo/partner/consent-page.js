import escapeHtml from "escape-html";
import { SAMPLE_PASSWORD } from "./accounts.js";

export const PAGE_POLICY =
  "default-src 'none'; style-src 'self'; img-src data:; frame-ancestors 'none'";

/** The partner's sign-in and consent form. It posts back to its own address, query included. */
export function consentPage({ partnerName, operatorName }, { email = "", problem = "" } = {}) {
  const [partner, operator] = [partnerName, operatorName].map(escapeHtml);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to ${partner}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="consent.css" />
  </head>
  <body>
    <header><strong>${partner}</strong> <span>Test partner</span></header>
    <main>
      <h1>Share your driver status with ${operator}?</h1>
      <p>${operator} will see your name, your account number and whether you are an active driver.
        It will not see your trips, earnings or password.</p>
      <form method="post">
        <label>Email
          <input name="email" type="email" autocomplete="off" required value="${escapeHtml(email)}" />
        </label>
        <label>Password <input name="password" type="password" autocomplete="off" required /></label>
        <p role="alert">${escapeHtml(problem)}</p>
        <button name="decision" value="allow">Allow</button>
        <button name="decision" value="deny" formnovalidate>Deny</button>
      </form>
      <p class="hint">Try driver@partner.example with the password ${SAMPLE_PASSWORD}.</p>
    </main>
  </body>
</html>`;
}
