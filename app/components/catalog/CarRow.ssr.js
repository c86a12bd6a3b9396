// The server cannot know how many cards fit, so it draws one row of them all as a CSS grid.
import { CARD_GAP, CARD_ROOM } from "./CarRow.js";

export * from "./CarRow.js";

const A_WHOLE_PAGE = 100;
const { least, share, most } = CARD_ROOM;
const GRID = {
  display: "grid",
  gridTemplateColumns: `repeat(auto-fill, minmax(clamp(${least}px, ${share * 100}%, ${most}px), 1fr))`,
  gap: CARD_GAP,
};

export const useCarColumns = () => A_WHOLE_PAGE;

export default function CarRow({ columns, renderCell }) {
  return <div style={GRID}>{Array.from({ length: columns }, (_, index) => renderCell(index))}</div>;
}
