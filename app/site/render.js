// Draws the website's pages in a thread of the server, by running the app itself as a guest.
import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { getStateFromPath } from "@react-navigation/native";
import { dehydrate } from "@tanstack/react-query";
import { renderToStaticMarkup } from "react-dom/server";
import { Dimensions, StyleSheet } from "react-native";
import App from "../App";
import { api } from "../api";
import { prefetchSettings } from "../hooks/settings";
import linking from "../navigation/linking";
import { queryClient } from "../stores/queryCache";
import { describeOtherPage, PUBLIC_PAGES } from "./describe";
import Head from "./Head";

export { SHELL_CSS } from "./shellCss";

const SHELL = new URL("../web/index.html", import.meta.url);
const HOME = { name: "Welcome" };
// What a piece outside <EachWidth> is drawn for.
const PHONE = { width: 390, height: 844, scale: 2, fontScale: 1 };

Dimensions.set({ window: PHONE, screen: PHONE });
const { queries } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries: { ...queries, retryOnMount: false } });
let shell;

/** Has the app's calls answered from `answers`, and collects those that are not among them. */
function answerFrom(answers) {
  const needs = new Set();
  globalThis.fetch = async (call) => {
    if (!answers[call]) needs.add(call);
    const { status, body } = answers[call] ?? { status: 503 };
    return new Response(body, { status });
  };
  return needs;
}

const isAwaited = ({ options, state }) => options.enabled !== false && state.status === "pending";

/** Draws the screen, runs the queries that it asked for, and goes on until it asks for no more. */
async function drawScreen(state, needs) {
  const html = renderToStaticMarkup(<App prepared initialState={state} />);
  const awaited = queryClient.getQueryCache().findAll({ predicate: isAwaited });
  if (awaited.length === 0) return html;
  await Promise.allSettled(awaited.map((query) => query.fetch()));
  return needs.size > 0 ? "" : drawScreen(state, needs);
}

/** The screen of an address, and a navigator's state with nothing under it. */
function locate({ pathname, search }) {
  const top = getStateFromPath(pathname + search, linking.config)?.routes.at(-1) ?? HOME;
  return { route: top.state?.routes.at(-1) ?? top, state: { routes: [top] } };
}

/** The answers behind the page, a refusal included, for takeOver.js. */
const queriesUsed = () =>
  dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state }) => state.status !== "pending",
  }).queries;

function assemble({ head, body, drawnFor }) {
  shell ??= readFileSync(SHELL, "utf8");
  const { id, textContent } = StyleSheet.getSheet();
  const styles = body ? `<style id="${id}">${textContent}</style>` : "";
  // Functions, since a replacement text would act on the "$" of a price.
  return shell
    .replace("<html", () => (body ? `<html data-drawn-for="${drawnFor}"` : "<html"))
    .replace(/<title>.*<\/title>/, () => renderToStaticMarkup(head) + styles)
    .replace('<div id="root">', (root) => root + body);
}

/** The contract is in server/website/pages.js. */
async function draw(url, needs) {
  const { route, state } = locate(new URL(url));
  const describe = PUBLIC_PAGES[route.name] ?? describeOtherPage;
  const [settings, page, body] = await Promise.allSettled([
    prefetchSettings().then(api.getSettings),
    describe(route),
    PUBLIC_PAGES[route.name] ? drawScreen(state, needs) : "",
  ]);
  if (needs.size > 0) return { needs: [...needs] };
  const failure = [settings, page, body].find(({ reason }) => reason);
  if (failure) throw failure.reason;

  const { status = 200, drawnFor = "guest", ...facts } = page.value;
  const { operatorName } = settings.value;
  const head = <Head {...facts} url={url} operatorName={operatorName} queries={queriesUsed()} />;
  const html = assemble({ head, body: body.value, drawnFor });
  return { status, html, gzipped: gzipSync(html) };
}

/** Answers a page, or the calls that it still needs: see server/website/pages.js. */
export default function render({ url, answers }) {
  queryClient.clear();
  return draw(url, answerFrom(answers));
}
