/** A template tag that escapes ids, which may come from a link that anyone wrote. */
export const path = (parts, ...ids) => String.raw(parts, ...ids.map(encodeURIComponent));
