/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function pickRandom<Option>(options: readonly Option[], random: RandomSource): Option {
  return options[Math.floor(random() * options.length)];
}
