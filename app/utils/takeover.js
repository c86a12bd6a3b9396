/** Set while the website's app first renders, in place of a page that had `scrolled` this far. */
export const takeover = { running: false, scrolled: 0 };
