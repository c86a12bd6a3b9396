// Browsers allow a new tab only during the tap itself, so it opens before its address is known.
export async function openDocument(fetchUrl) {
  const tab = window.open("", "_blank");
  try {
    (tab ?? window).location.assign(await fetchUrl());
  } catch (error) {
    tab?.close();
    throw error;
  }
}
