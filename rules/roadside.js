export const MAX_ROADSIDE_NOTES_LENGTH = 5000;

/** A request's notes, one under another. A note sent again after a lost answer is kept once. */
export function withNoteAdded(notes, note) {
  const added = note.trim();
  if (!added || `\n${notes}`.endsWith(`\n${added}`)) return notes;
  return notes ? `${notes}\n${added}` : added;
}
