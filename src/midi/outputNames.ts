import type { OutputInfo } from './MidiOutput';

/**
 * Appends a number to each name that several outputs share. Numbers follow the order of the ids,
 * so a replug does not swap them.
 */
export function disambiguateNames(outputs: readonly OutputInfo[]): OutputInfo[] {
  return outputs.map((output) => {
    const sameNameIds = outputs
      .filter(({ name }) => name === output.name)
      .map(({ id }) => id)
      .sort();
    if (sameNameIds.length === 1) return output;
    return { ...output, name: `${output.name} (${sameNameIds.indexOf(output.id) + 1})` };
  });
}
