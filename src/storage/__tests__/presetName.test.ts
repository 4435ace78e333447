import {
  countCharacters,
  getDefaultPresetName,
  normalizePresetName,
  truncatePresetName,
} from '../presetName';

describe.each([
  ['a combining accent', 'e\u0301'],
  ['a surrogate pair', '🎹'],
  ['a flag', '🇳🇴'],
  ['a joined emoji', '👨‍👩‍👧‍👦'],
])('%s', (_, character) => {
  test('counts as one character', () => {
    expect(countCharacters(`a${character}b`)).toBe(3);
  });

  test('is kept whole as character 24', () => {
    const expectedName = 'a'.repeat(23) + character;
    expect(truncatePresetName(`${expectedName}b`)).toBe(expectedName);
  });

  test('is dropped whole as character 25', () => {
    expect(truncatePresetName('a'.repeat(24) + character)).toBe('a'.repeat(24));
  });
});

test('truncating keeps the trailing space of a name that is being typed', () => {
  expect(truncatePresetName('Slow ')).toBe('Slow ');
});

test('default names count slots from 1', () => {
  expect(getDefaultPresetName(2)).toBe('Preset 3');
});

test.each(['', '   ', '\t\n\u00a0'])('the blank name %j becomes the default name', (text) => {
  expect(normalizePresetName(text, 15)).toBe('Preset 16');
});

test('leading spaces do not count toward the limit', () => {
  expect(normalizePresetName(`   ${'a'.repeat(24)}`, 0)).toBe('a'.repeat(24));
});

test('a space that truncation leaves at the end is removed', () => {
  expect(normalizePresetName(`${'a'.repeat(23)} b`, 0)).toBe('a'.repeat(23));
});
