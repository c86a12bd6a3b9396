import { isGone } from "../../api/client";

const KEY = "reloadedFor";

/**
 * A deploy removes the files that an open tab has yet to fetch. Given such a download's error, this
 * loads the new website at the same address, and only once for one file.
 */
export default async function reloadIfOutdated({ request: file }) {
  if (!file || sessionStorage.getItem(KEY) === file || !(await isGone(file))) return;
  sessionStorage.setItem(KEY, file);
  location.reload();
}
