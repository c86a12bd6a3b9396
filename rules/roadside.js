export const MAX_ROADSIDE_NOTES_LENGTH = 5000;

/** A request's notes, one under another. A note sent again after a lost answer is kept once. */
export function withNoteAdded(notes, note) {
  const added = note.trim();
  if (!added || `\n${notes}`.endsWith(`\n${added}`)) return notes;
  return notes ? `${notes}\n${added}` : added;
}

export const WHERE_ARE_YOU = "Write where you are. We have no location or phone number for you.";

/** With none of these, an agent can neither find the driver nor ask. */
export const isUnanswerable = ({ lat, note, phone }) => lat === null && !note.trim() && !phone;

const EXACT_METERS = 100;
const METERS_A_MILE = 1609;

/** "within about 1.2 mi" for a rough position, as a phone gives with precise location off. */
export const roughness = (accuracyMeters) =>
  accuracyMeters > EXACT_METERS
    ? `within about ${(accuracyMeters / METERS_A_MILE).toFixed(1)} mi`
    : null;
