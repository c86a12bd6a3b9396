export function watchNetwork(onChange) {
  const listening = new AbortController();
  window.addEventListener("online", () => onChange(true), { signal: listening.signal });
  window.addEventListener("offline", () => onChange(false), { signal: listening.signal });
  return () => listening.abort();
}
