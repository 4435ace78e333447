import { setImmediate as flushPromises } from 'node:timers/promises';

import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { DESK_SYNTH, FakeMidiOutput, POCKET_KEYS } from '../../../dev/FakeMidiOutput';
import { takePendingNotices } from '../../../dev/pendingNotices';
import { resetStores } from '../../../dev/resetStores';
import { OutputSelector } from '../OutputSelector';
import { useOutputStore } from '../outputStore';

const getConnection = () => useOutputStore.getState().connection;
const getOutputNames = () => useOutputStore.getState().outputs.map(({ name }) => name);

async function startSelector({ outputs = [DESK_SYNTH, POCKET_KEYS], ...preferences } = {}) {
  resetStores();
  updatePreferences(preferences);
  const midiOutput = new FakeMidiOutput({ outputs });
  const selector = new OutputSelector(midiOutput, {
    releaseOutput: jest.fn(),
    sendAllNotesOff: jest.fn(),
  });
  selector.start();
  await flushPromises();
  return { midiOutput, selector };
}

/** Makes the next call of an asynchronous method wait for the returned function before it settles. */
function deferNextResult(midiOutput, methodName) {
  const method = midiOutput[methodName].bind(midiOutput);
  let settleCall;
  const settlement = new Promise((resolve) => (settleCall = resolve));
  jest
    .spyOn(midiOutput, methodName)
    .mockImplementationOnce((...values) => method(...values).finally(() => settlement));
  return () => {
    settleCall();
    return flushPromises();
  };
}

describe('at launch', () => {
  test('the outputs are listed and none is selected', async () => {
    await startSelector();
    expect(getOutputNames()).toEqual(['Desk synth', 'Pocket keys']);
    expect(getConnection()).toEqual({ status: 'none' });
  });

  test('the saved output is selected without a notice', async () => {
    await startSelector({ midiOutputId: 'pocket-keys' });
    expect(getConnection()).toEqual({ status: 'connected', output: POCKET_KEYS });
    expect(takePendingNotices()).toEqual([]);
  });

  test('a saved output that is absent is selected when it appears', async () => {
    const { midiOutput } = await startSelector({
      outputs: [DESK_SYNTH],
      midiOutputId: 'pocket-keys',
    });
    expect(getConnection()).toEqual({ status: 'none' });
    midiOutput.connectOutput(POCKET_KEYS);
    await flushPromises();
    expect(midiOutput.selectedOutputId).toBe('pocket-keys');
  });

  test('a saved network session is enabled again', async () => {
    await startSelector({ outputs: [], networkSessionEnabled: true });
    expect(getOutputNames()).toEqual(['Network Session 1']);
  });
});

describe('choosing an output', () => {
  test('shows it as connecting until it has opened', async () => {
    const { selector } = await startSelector();
    selector.selectOutput(DESK_SYNTH);
    expect(getConnection().status).toBe('connecting');
    await flushPromises();
    expect(getConnection().status).toBe('connected');
  });

  test('saves its id in the settings', async () => {
    const { selector } = await startSelector();
    selector.selectOutput(DESK_SYNTH);
    await flushPromises();
    expect(usePreferencesStore.getState().midiOutputId).toBe('desk-synth');
  });

  test('that is already connected does not open it again', async () => {
    const { selector } = await startSelector({ midiOutputId: 'desk-synth' });
    selector.selectOutput(DESK_SYNTH);
    expect(getConnection().status).toBe('connected');
  });

  test('before the previous choice has opened ends with the later choice selected', async () => {
    const { midiOutput, selector } = await startSelector();
    const finishOpening = deferNextResult(midiOutput, 'select');
    selector.selectOutput(DESK_SYNTH);
    await flushPromises();
    selector.selectOutput(POCKET_KEYS);
    await flushPromises();
    expect(midiOutput.select.mock.calls).toEqual([['desk-synth']]);
    await finishOpening();
    expect(getConnection()).toEqual({ status: 'connected', output: POCKET_KEYS });
    expect(midiOutput.selectedOutputId).toBe('pocket-keys');
  });

  test('that fails to open shows why, and stays unselected until it is chosen again', async () => {
    const { midiOutput, selector } = await startSelector();
    midiOutput.openErrorCode = 'ERR_OUTPUT_BUSY';
    selector.selectOutput(DESK_SYNTH);
    await flushPromises();
    midiOutput.openErrorCode = null;
    await selector.refreshOutputs();
    expect(getConnection()).toMatchObject({ status: 'failed', errorCode: 'ERR_OUTPUT_BUSY' });
    selector.selectOutput(DESK_SYNTH);
    await flushPromises();
    expect(getConnection().status).toBe('connected');
  });

  test('that is unplugged while it opens ends disconnected', async () => {
    const { midiOutput, selector } = await startSelector();
    const finishOpening = deferNextResult(midiOutput, 'select');
    selector.selectOutput(DESK_SYNTH);
    await flushPromises();
    midiOutput.disconnectOutput('desk-synth');
    await finishOpening();
    expect(getConnection().status).toBe('disconnected');
  });
});

describe('the selected output', () => {
  test('is unplugged: the selection clears, the list refreshes and the user is told', async () => {
    const { midiOutput } = await startSelector({ midiOutputId: 'desk-synth' });
    midiOutput.disconnectOutput('desk-synth');
    await flushPromises();
    expect(getConnection().status).toBe('disconnected');
    expect(getOutputNames()).toEqual(['Pocket keys']);
    expect(takePendingNotices()).toMatchObject([{ title: 'Desk synth was disconnected' }]);
  });

  test('returns after another was chosen: the other stays selected', async () => {
    const { midiOutput, selector } = await startSelector({ midiOutputId: 'desk-synth' });
    midiOutput.disconnectOutput('desk-synth');
    selector.selectOutput(POCKET_KEYS);
    midiOutput.connectOutput(DESK_SYNTH);
    await flushPromises();
    expect(midiOutput.selectedOutputId).toBe('pocket-keys');
  });
});

describe('two outputs named "Synth"', () => {
  const outputs = ['first', 'second'].map((id) => ({ id, name: 'Synth', transport: 'usb' }));

  test('get numbers that a replug does not swap', async () => {
    const { midiOutput } = await startSelector({ outputs });
    midiOutput.disconnectOutput('first');
    midiOutput.connectOutput(outputs[0]);
    await flushPromises();
    expect(useOutputStore.getState().outputs).toMatchObject([
      { id: 'second', name: 'Synth (2)' },
      { id: 'first', name: 'Synth (1)' },
    ]);
  });

  test('are never confused by reconnection', async () => {
    const { midiOutput } = await startSelector({ outputs, midiOutputId: 'second' });
    midiOutput.disconnectOutput('second');
    await flushPromises();
    expect(midiOutput.selectedOutputId).toBeNull();
    midiOutput.connectOutput(outputs[1]);
    await flushPromises();
    expect(midiOutput.selectedOutputId).toBe('second');
  });
});

describe('the output list', () => {
  test.each([
    ['ERR_MIDI_UNSUPPORTED', 'unsupported'],
    ['ERR_OUTPUT_OPEN_FAILED', 'failed'],
  ])('reports %s as %s', async (errorCode, listStatus) => {
    const { midiOutput, selector } = await startSelector();
    midiOutput.listErrorCode = errorCode;
    await selector.refreshOutputs();
    expect(useOutputStore.getState().listStatus).toBe(listStatus);
  });

  test('ignores a result that arrives after a newer one', async () => {
    const { midiOutput } = await startSelector({ outputs: [] });
    const finishListing = deferNextResult(midiOutput, 'listOutputs');
    midiOutput.connectOutput(DESK_SYNTH);
    midiOutput.connectOutput(POCKET_KEYS);
    await flushPromises();
    await finishListing();
    expect(getOutputNames()).toEqual(['Desk synth', 'Pocket keys']);
  });
});

test('a network session that fails to start is switched off again, and the user is told', async () => {
  const { midiOutput, selector } = await startSelector();
  jest.spyOn(midiOutput.networkSession, 'setEnabled').mockRejectedValue(new Error('refused'));
  await selector.setNetworkSessionEnabled(true);
  expect(usePreferencesStore.getState().networkSessionEnabled).toBe(false);
  expect(takePendingNotices()).toMatchObject([
    { title: 'The network session couldn’t be turned on' },
  ]);
});

describe('switching off the network session of the selected output', () => {
  let midiOutput;
  let selector;

  beforeEach(async () => {
    ({ midiOutput, selector } = await startSelector({
      networkSessionEnabled: true,
      midiOutputId: 'network-session',
    }));
    jest.useFakeTimers();
    void selector.setNetworkSessionEnabled(false);
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('ends the session after 200 ms, when the queued note-offs have been delivered', async () => {
    await jest.advanceTimersByTimeAsync(199);
    expect(midiOutput.hasOutput('network-session')).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(midiOutput.hasOutput('network-session')).toBe(false);
  });

  test('keeps the session if it is switched on again within that time', async () => {
    await selector.setNetworkSessionEnabled(true);
    await jest.advanceTimersByTimeAsync(200);
    expect(midiOutput.hasOutput('network-session')).toBe(true);
  });
});
