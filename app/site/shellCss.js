import { colors, layout, motion, space, type } from "../constants/theme";
import { FONT_FACES } from "../utils/fonts";

/** The styles of every page that no component brings. The build puts them in the shell's head. */
export const SHELL_CSS = `${FONT_FACES}
html, body { height: 100% }
body { display: flex; flex-direction: column; margin: 0; overflow: hidden; background: ${colors.page}; -webkit-font-smoothing: antialiased }
#root { display: flex; flex: 1; min-height: 0 }
:where(:focus-visible) { outline: 2px solid ${colors.accentText}; outline-offset: 2px }
noscript aside { padding: ${space.sm}px; text-align: center; font: ${type.caption.fontSize}px ${type.caption.fontFamily}; color: ${colors.accentText}; background: ${colors.accentWash} }

[data-width] { display: contents }
[data-width="wide"] > nav { order: -1 }
@media (min-width: ${layout.wideFrom}px) { [data-width="narrow"] { display: none } }
@media not all and (min-width: ${layout.wideFrom}px) { [data-width="wide"] { display: none } }

@media (scripting: none) { [role="progressbar"] { visibility: hidden } }
[data-tapped] { opacity: ${motion.pressed}; cursor: progress !important }
[data-not-theirs] #root > * { display: none }
#root:empty::before, [data-not-theirs] #root::before {
  content: ""; width: 32px; height: 32px; margin: auto; border-radius: 50%;
  border: 4px solid ${colors.line}; border-top-color: ${colors.accent}
}
@keyframes turn { to { rotate: 1turn } }
@keyframes wait { to { opacity: 0.4 } }
@media (prefers-reduced-motion: no-preference) {
  #root::before { animation: turn 1s linear infinite }
  [data-tapped] { animation: wait ${motion.pulseMs}ms infinite alternate }
}
/* Paper's switch slides by a transition that no prop turns off. */
@media (prefers-reduced-motion: reduce) { [role="switch"] * { transition-duration: 0s !important } }
`;
