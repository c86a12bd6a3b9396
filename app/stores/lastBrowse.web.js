// Kept for this tab alone, so that it outlasts a reload and a shared link starts clean.
const KEY = "browse";

export function keepBrowseParams(params) {
  try {
    sessionStorage.setItem(KEY, JSON.stringify(params));
  } catch {
    // With storage blocked or full, Back leads to the city's cars unfiltered.
  }
}

export function lastBrowseParams() {
  try {
    return JSON.parse(sessionStorage.getItem(KEY));
  } catch {
    return null;
  }
}
