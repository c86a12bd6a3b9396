/** Whoever has installed the app needs no pitch. */
export default function HomeSections() {
  return null;
}
