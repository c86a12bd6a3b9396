// Keyboards and copying add what nobody meant to type. These take it out again.
const INVISIBLE_MARKS = /[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff]/g;
// Some scripts and emoji need these, so a name keeps them.
const JOINERS = /\u200c|\u200d|\ufe0f/g;
const APOSTROPHES = /[‘’ʻʼ´]/g;
const DASHES = /[‐-―−]/g;

/** One line in any script, such as a name or a place. */
export const cleanLine = (text) =>
  text.replace(INVISIBLE_MARKS, "").normalize("NFC").replace(/\s+/g, " ").trim();

/** What is compared or dialled: every look-alike becomes its plain form. */
export const cleanPlain = (text) =>
  cleanLine(text.replace(JOINERS, "").replace(APOSTROPHES, "'").normalize("NFKC")).replace(
    DASHES,
    "-",
  );

/** Also takes the address out of "mailto:ana@example.com?subject=Hi" and "Ana <ana@example.com>". */
export const cleanEmail = (text) =>
  cleanPlain(text)
    .replace(/^[^<>@]*<([^<>]+)>$/, "$1")
    .replace(/^mailto: ?([^?]*).*$/i, "$1");

export const cleanPhone = (text) => cleanPlain(text).replace(/^tel: ?/i, "");
