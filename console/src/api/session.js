// The website shares this origin, so the console keeps its token under a key of its own.
const KEY = "console.token";
const CHANGED = "console.token-changed";

export const readToken = () => localStorage.getItem(KEY);

export function writeToken(token) {
  if (token) localStorage.setItem(KEY, token);
  else localStorage.removeItem(KEY);
  window.dispatchEvent(new Event(CHANGED));
}

/** Calls back when this tab or another signs in or out. */
export function watchToken(onChange) {
  const watching = new AbortController();
  window.addEventListener(CHANGED, onChange, watching);
  window.addEventListener("storage", ({ key }) => key === KEY && onChange(), watching);
  return () => watching.abort();
}
