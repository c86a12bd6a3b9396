import { fileURLToPath } from "node:url";

// The built-in fonts drop letters such as ễ and Ł.
const font = (name) => fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
export const REGULAR = font("DejaVuSans");
export const BOLD = font("DejaVuSans-Bold");

// The fonts have these, but PDFKit lays every line out from left to right.
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Nko}]/u;

/** The first character of `text` that a contract's PDF would print as a box or out of order. */
export async function firstUndrawable(text) {
  const { open } = await import("fontkit");
  const fonts = await Promise.all([open(REGULAR), open(BOLD)]);
  return [...new Set(text.replace(/[\t\n]/g, ""))].find(
    (character) =>
      RIGHT_TO_LEFT.test(character) ||
      fonts.some((it) => !it.hasGlyphForCodePoint(character.codePointAt(0))),
  );
}
