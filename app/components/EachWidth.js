/**
 * Marks a part of a public page that asks `useWide()`. The server cannot know the window's width,
 * so its twin of this draws the part both ways.
 */
export default function EachWidth({ children }) {
  return children;
}
