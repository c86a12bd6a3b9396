<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'self'; img-src data:" />
    <title>Test payment</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="sheet.css" />
    <script type="module" src="sheet.browser.js"></script>
  </head>
  <body>
    <main aria-label="Payment details">
      <h1>Test payment provider · no real money moves</h1>
      <form novalidate hidden>
        <div role="tablist" aria-label="Payment method">
          <button type="button" role="tab" data-kind="card">Card</button>
          <button type="button" role="tab" data-kind="bank">Bank account</button>
        </div>
        <fieldset name="card">
          <label class="wide"
            >Card number <input name="number" inputmode="numeric" autocomplete="off" maxlength="23"
          /></label>
          <label
            >Expiry (MM/YY)
            <input
              name="expiry"
              inputmode="numeric"
              autocomplete="off"
              maxlength="9"
              placeholder="MM/YY"
          /></label>
          <label
            >CVC <input name="cvc" inputmode="numeric" autocomplete="off" maxlength="4"
          /></label>
          <p class="wide hint">
            4242 4242 4242 4242 pays and 4000 0000 0000 0002 is declined, with any future expiry and
            CVC.
          </p>
        </fieldset>
        <fieldset name="bank">
          <label class="wide"
            >Routing number
            <input name="routingNumber" inputmode="numeric" autocomplete="off" maxlength="12"
          /></label>
          <label class="wide"
            >Account number
            <input name="accountNumber" inputmode="numeric" autocomplete="off" maxlength="20"
          /></label>
          <p class="wide hint">Routing 110000000 with account 000123456789 pays after two days.</p>
        </fieldset>
        <span id="problem" role="alert"></span>
        <button type="submit" name="pay">Pay</button>
      </form>
      <section id="bank-prompt" aria-labelledby="bank-asks" hidden>
        <h2 id="bank-asks" tabindex="-1">Your bank asks: is this you?</h2>
        <p>A real bank would send you a code or ask in its app.</p>
        <button type="button" value="approve">Yes, confirm</button>
        <button type="button" value="deny">No, decline</button>
      </section>
      <p id="outcome" role="status">Loading…</p>
      <button type="button" id="reload" hidden>Try again</button>
    </main>
  </body>
</html>
