/** "Mar 4, 9:30 AM CST", in the given time zone or else the device's. */
export const formatInstant = (instant, timeZone) =>
  new Date(instant).toLocaleString("en-US", {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short",
    timeZone,
  });

/** "1 car", "1,200 cars". */
export const countOf = (count, noun) =>
  `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;

export function initials(name) {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map(([letter]) => letter)
    .join("")
    .toUpperCase();
}
