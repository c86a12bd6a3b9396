const form = document.querySelector("form");
const tabs = [...document.querySelectorAll("[role=tab]")];
const problem = document.querySelector("#problem");
const outcome = document.querySelector("#outcome");
const clientSecret = location.hash.slice(1);
const NO_CONNECTION = "We could not reach the provider. Check your connection and try again.";
let chosenKind;

async function post(path, body) {
  const request = {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ clientSecret, ...body }),
  };
  return fetch(`../${path}`, request)
    .then((response) => response.json())
    .catch(() => ({ error: { message: NO_CONNECTION } }));
}

// Only a hint, with nothing private in it: the app asks its own server what happened.
function tellApp(result) {
  const message = JSON.stringify({ type: "payment-sheet", result });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, "*");
}

function choose(kind) {
  chosenKind = kind;
  problem.textContent = "";
  for (const tab of tabs) {
    tab.setAttribute("aria-selected", tab.dataset.kind === kind);
    form.elements[tab.dataset.kind].hidden = tab.dataset.kind !== kind;
  }
}

function finish(message) {
  form.hidden = true;
  outcome.textContent = message;
}

function showProblem({ message, fields = {} }, inputs) {
  problem.textContent = message;
  for (const input of inputs) input.setAttribute("aria-invalid", input.name in fields);
  inputs.find((input) => input.name in fields)?.focus();
}

form.addEventListener("submit", async (event) => {
  event.preventDefault();
  const inputs = [...form.elements[chosenKind].elements];
  form.elements.pay.disabled = true;
  const entered = Object.fromEntries(inputs.map(({ name, value }) => [name, value]));
  const { error } = await post("confirm", { [chosenKind]: entered });
  form.elements.pay.disabled = false;
  if (error && !["card_declined", "wrong_state"].includes(error.code)) {
    showProblem(error, inputs);
    return;
  }
  finish(error?.message ?? "Thank you. Checking your payment…");
  tellApp(error?.code === "card_declined" ? "declined" : "submitted");
});

// A new intent's address differs only in its fragment, which loads no new page by itself.
addEventListener("hashchange", () => location.reload());

const intent = await post("describe");
if (intent.status === "open") {
  const dollars = (intent.amountCents / 100).toLocaleString("en-US", {
    style: "currency",
    currency: "USD",
  });
  form.elements.pay.textContent = intent.amountCents > 0 ? `Pay ${dollars}` : "Save method";
  for (const tab of tabs) {
    tab.hidden = !intent.methods.includes(tab.dataset.kind);
    tab.addEventListener("click", () => choose(tab.dataset.kind));
  }
  choose("card");
  form.hidden = false;
} else {
  finish(intent.error?.message ?? "This payment was cancelled or already made.");
}
