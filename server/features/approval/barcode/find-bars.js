// A barcode is where many edges run the same way. Each edge votes for its direction with the
// angle doubled, so that the two sides of a bar agree and the strokes of printed text cancel out.
const CELL = 12;
const PATCH_RADIUS = 2;
const CELLS_BETWEEN_PLACES = 3;

function voteByCell({ data, width, height }) {
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
  const cells = Array.from({ length: columns * rows }, () => ({ cos: 0, sin: 0 }));
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      const falling = data[at + width + 1] - data[at - width - 1];
      const rising = data[at - width + 1] - data[at + width - 1];
      // Scharr's weights: plain differences would pull the angle towards the axes.
      const dx = 10 * (data[at + 1] - data[at - 1]) + 3 * (falling + rising);
      const dy = 10 * (data[at + width] - data[at - width]) + 3 * (falling - rising);
      const strength = Math.sqrt(dx * dx + dy * dy) || 1;
      const cell = cells[((y / CELL) | 0) * columns + ((x / CELL) | 0)];
      cell.cos += (dx * dx - dy * dy) / strength;
      cell.sin += (2 * dx * dy) / strength;
    }
  }
  return { cells, columns, rows };
}

function around({ columns, rows }, index, radius) {
  const column = index % columns;
  const row = (index - column) / columns;
  const indexes = [];
  for (let y = Math.max(0, row - radius); y <= Math.min(rows - 1, row + radius); y++) {
    for (let x = Math.max(0, column - radius); x <= Math.min(columns - 1, column + radius); x++) {
      indexes.push(y * columns + x);
    }
  }
  return indexes;
}

function sumPatch(grid, index) {
  const patch = { index, cos: 0, sin: 0 };
  for (const near of around(grid, index, PATCH_RADIUS)) {
    patch.cos += grid.cells[near].cos;
    patch.sin += grid.cells[near].sin;
  }
  return { ...patch, strength: Math.hypot(patch.cos, patch.sin) };
}

/** Yields likely places as `{ x, y, angle }`, best first. `angle` runs across the bars. */
export function* findBars(image) {
  const grid = voteByCell(image);
  const patches = grid.cells.map((cell, index) => sumPatch(grid, index));
  const covered = new Set();
  for (const seed of patches.toSorted((a, b) => b.strength - a.strength)) {
    if (seed.strength === 0) return;
    if (covered.has(seed.index)) continue;
    yield {
      x: ((seed.index % grid.columns) + 0.5) * CELL,
      y: (Math.floor(seed.index / grid.columns) + 0.5) * CELL,
      angle: Math.atan2(seed.sin, seed.cos) / 2,
    };
    for (const near of around(grid, seed.index, CELLS_BETWEEN_PLACES)) covered.add(near);
  }
}
