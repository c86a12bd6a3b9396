// The server's page and the app's first render are the same screen from the same data, so the app
// replaces it in one step and carries over what the visitor has done meanwhile.
import { hydrate } from "@tanstack/react-query";
import { flushSync } from "react-dom";
import { ApiError } from "../api/ApiError";
import { queryClient } from "../stores/queryCache";
import { belongsToViewer } from "../stores/queryKeys";
import { takeover } from "../utils/takeover";
import { noteVisit, replayVisit } from "./visit";

const STILL_MS = 120;
const LONGEST_WAIT_MS = 3000;

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Whether the visitor is looking at a page that the server drew. One that is not theirs goes. */
export function keepServedPage() {
  const { dataset } = document.documentElement;
  const theirs = "drawnFor" in dataset && !("notTheirs" in dataset);
  if (!theirs) document.getElementById("root").replaceChildren();
  delete dataset.notTheirs;
  return theirs;
}

/** Puts the answers that the page was drawn from in the cache, where they are this viewer's. */
export function adoptServedQueries() {
  const served = JSON.parse(document.getElementById("served-queries")?.textContent ?? "[]");
  const queries = served.filter(belongsToViewer).map(({ state, ...query }) => ({
    ...query,
    state: {
      ...state,
      dataUpdatedAt: Date.now(),
      error: state.error && new ApiError(state.error),
    },
  }));
  hydrate(queryClient, { queries }, { defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Replacing an element ends the tap or the scroll that it is under. */
async function handsOff(early) {
  const began = performance.now();
  const busy = () => early.pressed || performance.now() - early.movedAt < STILL_MS;
  while (busy() && performance.now() - began < LONGEST_WAIT_MS) await pause(STILL_MS / 4);
}

function withoutRefetching(work) {
  const usual = queryClient.getDefaultOptions();
  const queries = { ...usual.queries, refetchOnMount: false, retryOnMount: false };
  queryClient.setDefaultOptions({ ...usual, queries });
  work();
  queryClient.setDefaultOptions(usual);
}

/** Runs `mount`, which starts React, over the server's page. */
export async function takeOver(mount) {
  await handsOff(window.early);
  const visit = noteVisit(window.early);
  const scrolled = Math.max(0, ...visit.scrolls.map(({ scrollTop }) => scrollTop));
  Object.assign(takeover, { running: true, scrolled });
  withoutRefetching(() => flushSync(mount));
  Object.assign(takeover, { running: false, scrolled: 0 });
  replayVisit(visit);
}

/** Once the app is running, nothing is noted for it, and the head no longer names the page. */
export function leaveServedPage() {
  window.early.listening.abort();
  delete document.documentElement.dataset.drawnFor;
  // A browser's Share sends the canonical address. A crawler never taps, and so still finds it.
  const dropCanonical = () => document.querySelector("link[rel=canonical]")?.remove();
  addEventListener("click", dropCanonical, { capture: true, once: true });
}
