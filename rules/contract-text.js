/** A contract's plain text as `{ heading, body }` paragraphs, for the app and the PDF alike. */
export const contractParagraphs = (text) =>
  text.split(/\n\s*\n/).map((paragraph) => {
    const heading = /^# (.*)\n?/.exec(paragraph);
    return { heading: heading?.[1], body: paragraph.slice(heading?.[0].length) };
  });

/** True for the bundled terms, and for a copy that still says what they say of themselves. */
export const isSampleTerms = (text) => text.includes("These terms are a sample");
