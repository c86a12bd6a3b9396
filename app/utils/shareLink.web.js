/** Opens the browser's share sheet, or else copies the address. Answers what to tell the user. */
export default async function shareLink(title, path) {
  const url = location.origin + path;
  try {
    if (navigator.share) await navigator.share({ title, url });
    else await navigator.clipboard.writeText(url);
    return navigator.share ? null : { title: "Link copied" };
  } catch (error) {
    return error.name === "AbortError" ? null : { title: "Copy this link", message: url };
  }
}
