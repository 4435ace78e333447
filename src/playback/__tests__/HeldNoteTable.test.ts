import { HeldNoteTable } from '../HeldNoteTable';

function createNote(startMs, endMs, fields) {
  return { channel: 1, pitch: 60, velocity: 100, startMs, endMs, ...fields };
}

let table;

beforeEach(() => {
  table = new HeldNoteTable();
  table.holdNotes([createNote(0, 500)]);
});

test('a note-off is taken once, when the horizon arrives at the end of the note', () => {
  expect(table.releaseEndedNotes(499)).toEqual([]);
  expect(table.releaseEndedNotes(500)).toEqual([{ bytes: [0x80, 60, 0], timestampMs: 500 }]);
  expect(table.isEmpty()).toBe(true);
});

test('a hit on a pitch held for 5 ms sends note-off and then note-on at one timestamp', () => {
  expect(table.holdNotes([createNote(5, 200, { velocity: 70 })])).toEqual([
    { bytes: [0x80, 60, 0], timestampMs: 5 },
    { bytes: [0x90, 60, 70], timestampMs: 5 },
  ]);
});

test('a retriggered note takes the new length, also if that is shorter', () => {
  table.holdNotes([createNote(100, 200)]);
  expect(table.releaseEndedNotes(1000)).toMatchObject([{ timestampMs: 200 }]);
});

test.each([
  [800, 800],
  [200, 500],
])(
  'a hit within 5 ms that ends at %d is merged into a note that ends at %d',
  (endMs, expectedMs) => {
    expect(table.holdNotes([createNote(4.99, endMs)])).toEqual([]);
    expect(table.releaseEndedNotes(1000)).toMatchObject([{ timestampMs: expectedMs }]);
  }
);

test('the 5 ms count from the first hit, not from a merged one', () => {
  const messages = table.holdNotes([createNote(4, 500), createNote(8, 500)]);
  expect(messages).toMatchObject([{ timestampMs: 8 }, { timestampMs: 8 }]);
});

test('a note that ends before the next hit of the same window keeps its end time', () => {
  const messages = table.holdNotes([createNote(510, 600)]);
  expect(messages).toMatchObject([{ timestampMs: 500 }, { timestampMs: 510 }]);
});

test('another channel or pitch is another note', () => {
  const notes = [createNote(0, 500, { channel: 16 }), createNote(0, 500, { pitch: 61 })];
  expect(table.holdNotes(notes)).toMatchObject([
    { bytes: [0x9f, 60, 100] },
    { bytes: [0x90, 61, 100] },
  ]);
});

test('a note that is released early has no second note-off', () => {
  expect(table.releaseAllNotes(100)).toEqual([{ bytes: [0x80, 60, 0], timestampMs: 100 }]);
  expect(table.releaseEndedNotes(1000)).toEqual([]);
});
