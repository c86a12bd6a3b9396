/** Numbers from 0 up to 1 that are the same for the same seed. */
export function seededRandom(seed) {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export function seededDice(seed) {
  const random = seededRandom(seed);
  const below = (limit) => Math.floor(random() * limit);
  return {
    below,
    chance: (odds) => random() < odds,
    pick: (choices) => choices[below(choices.length)],
  };
}
