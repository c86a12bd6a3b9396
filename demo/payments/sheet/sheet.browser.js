const form = document.querySelector("form");
const tabs = [...document.querySelectorAll("[role=tab]")];
const problem = document.querySelector("#problem");
const outcome = document.querySelector("#outcome");
const clientSecret = location.hash.slice(1);
const reload = document.querySelector("#reload");
const bankPrompt = document.querySelector("#bank-prompt");
const TIMEOUT_MS = 15_000;
const NO_ANSWER = {
  code: "no_answer",
  message: "No answer yet. It is safe to try again: a payment is taken only once.",
};
let chosenKind;

async function post(path, body) {
  const request = {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ clientSecret, ...body }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  };
  return fetch(`../${path}`, request)
    .then((response) => response.json())
    .catch(() => ({ error: NO_ANSWER }));
}

// Only a hint, with nothing private in it: the app asks its own server what happened.
function tellApp(result) {
  const message = JSON.stringify({ type: "payment-sheet", result });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, "*");
}

function choose(kind) {
  chosenKind = kind;
  showProblem({ message: "" });
  for (const tab of tabs) {
    tab.setAttribute("aria-selected", tab.dataset.kind === kind);
    form.elements[tab.dataset.kind].hidden = tab.dataset.kind !== kind;
  }
}

function finish(message) {
  form.hidden = true;
  outcome.textContent = message;
}

function showProblem({ code, message, fields = {} }) {
  const inputs = [...form.querySelectorAll("input")];
  const wrong = inputs.find((input) => input.name in fields);
  for (const input of inputs) input.setAttribute("aria-invalid", input === wrong);
  if (wrong) wrong.after(problem);
  else form.elements.pay.before(problem);
  problem.textContent = message;
  problem.classList.toggle("unsure", code === NO_ANSWER.code);
  wrong?.focus();
}

async function confirm(button, promptAnswer) {
  const inputs = [...form.elements[chosenKind].elements];
  button.disabled = true;
  const entered = Object.fromEntries(inputs.map(({ name, value }) => [name, value]));
  const { error } = await post("confirm", { [chosenKind]: entered, bankPrompt: promptAnswer });
  button.disabled = false;
  form.hidden = error?.code === "confirmation_needed";
  bankPrompt.hidden = !form.hidden;
  if (form.hidden) {
    bankPrompt.querySelector("h2").focus();
    return;
  }
  if (error && !["card_declined", "wrong_state"].includes(error.code)) {
    showProblem(error);
    return;
  }
  finish(error?.message ?? "Thank you. Checking your payment…");
  tellApp(error?.code === "card_declined" ? "declined" : "submitted");
}

form.addEventListener("submit", (event) => {
  event.preventDefault();
  confirm(form.elements.pay, "show");
});
for (const button of bankPrompt.querySelectorAll("button")) {
  button.addEventListener("click", () => confirm(button, button.value));
}

// A new intent's address differs only in its fragment, which loads no new page by itself.
addEventListener("hashchange", () => location.reload());
reload.addEventListener("click", () => location.reload());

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
  outcome.textContent = "";
  form.hidden = false;
} else {
  finish(intent.error?.message ?? "This payment was cancelled or already made.");
  reload.hidden = intent.error !== NO_ANSWER;
}
