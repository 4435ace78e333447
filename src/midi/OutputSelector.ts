import { postNotice } from '@/stores/noticeStore';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

import { getMidiErrorCode } from './errorCodes';
import type { MidiOutput, OutputInfo, Subscription } from './MidiOutput';
import { disambiguateNames } from './outputNames';
import { type Connection, useOutputStore } from './outputStore';

/** Exceeds the scheduler's look-ahead plus a network's latency. */
const DRAIN_DELAY_MS = 200;

/** What playback must do to the connected output when the selection changes. */
interface OutputClient {
  /** Ends the held notes and the MIDI clock. */
  releaseOutput(): void;
  sendAllNotesOff(): void;
}

function getConnection(): Connection {
  return useOutputStore.getState().connection;
}

function setConnection(connection: Connection): void {
  useOutputStore.setState({ connection });
}

/** Keeps the output list current, opens the chosen output, and reopens it when it returns. */
export class OutputSelector {
  private subscriptions: Subscription[] = [];
  /** Serializes calls to `MidiOutput.select`. */
  private openQueue: Promise<void> = Promise.resolve();
  private latestRefreshId = 0;

  constructor(
    private readonly midiOutput: MidiOutput,
    private readonly client: OutputClient
  ) {}

  /** Call after the settings have loaded, because it restores the saved output. */
  start(): void {
    this.subscriptions = [
      this.midiOutput.addListener('outputsChanged', () => void this.refreshOutputs()),
      this.midiOutput.addListener('disconnected', ({ id }) => {
        this.handleDisconnection(id);
        void this.refreshOutputs();
      }),
    ];
    if (usePreferencesStore.getState().networkSessionEnabled) {
      void this.setNetworkSessionEnabled(true);
    }
    void this.refreshOutputs();
  }

  stop(): void {
    for (const subscription of this.subscriptions) subscription.remove();
    this.latestRefreshId += 1;
    setConnection({ status: 'none' });
  }

  selectOutput(output: OutputInfo): void {
    const previous = getConnection();
    const previousStatus = previous.output?.id === output.id ? previous.status : 'none';
    if (previousStatus === 'connected' || previousStatus === 'connecting') return;

    if (previous.status === 'connected') this.client.releaseOutput();
    const request = { status: 'connecting', output } as const;
    setConnection(request);
    updatePreferences({ midiOutputId: output.id });
    const isReconnection = previousStatus === 'disconnected';
    this.openQueue = this.openQueue.then(() => this.openOutput(request, isReconnection));
  }

  async setNetworkSessionEnabled(isEnabled: boolean): Promise<void> {
    updatePreferences({ networkSessionEnabled: isEnabled });
    if (!isEnabled && getConnection().output?.transport === 'network') {
      await this.deselectOutput();
      if (usePreferencesStore.getState().networkSessionEnabled) return;
    }
    try {
      await this.midiOutput.networkSession?.setEnabled(isEnabled);
    } catch {
      updatePreferences({ networkSessionEnabled: !isEnabled });
      postNotice({
        kind: 'warning',
        title: `The network session couldn’t be turned ${isEnabled ? 'on' : 'off'}`,
      });
    }
  }

  async refreshOutputs(): Promise<void> {
    const refreshId = ++this.latestRefreshId;
    let outputs: OutputInfo[];
    try {
      outputs = disambiguateNames(await this.midiOutput.listOutputs());
    } catch (error) {
      if (refreshId !== this.latestRefreshId) return;
      const isUnsupported = getMidiErrorCode(error) === 'ERR_MIDI_UNSUPPORTED';
      useOutputStore.setState({ listStatus: isUnsupported ? 'unsupported' : 'failed' });
      return;
    }
    if (refreshId !== this.latestRefreshId) return;
    useOutputStore.setState({ outputs, listStatus: 'ready' });

    const { status } = getConnection();
    const { midiOutputId } = usePreferencesStore.getState();
    const savedOutput = outputs.find(({ id }) => id === midiOutputId);
    if (savedOutput && (status === 'none' || status === 'disconnected')) {
      this.selectOutput(savedOutput);
    }
  }

  /** Resolves once the output has received its last note-offs. */
  private async deselectOutput(): Promise<void> {
    this.client.releaseOutput();
    setConnection({ status: 'none' });
    updatePreferences({ midiOutputId: null });
    await new Promise((resolve) => setTimeout(resolve, DRAIN_DELAY_MS));
  }

  /** A `request` that is no longer the current connection has been superseded, and is ignored. */
  private async openOutput(
    request: Connection & { output: OutputInfo },
    isReconnection: boolean
  ): Promise<void> {
    const { output } = request;
    if (getConnection() !== request) return;
    const result: Connection = await this.midiOutput.select(output.id).then(
      () => ({ status: 'connected', output }),
      (error: unknown) => ({ status: 'failed', output, errorCode: getMidiErrorCode(error) })
    );
    if (getConnection() !== request) return;

    setConnection(result);
    if (result.status === 'connected' && isReconnection) {
      this.client.sendAllNotesOff();
      postNotice({ kind: 'success', topic: 'connection', title: `${output.name} was reconnected` });
    }
  }

  private handleDisconnection(outputId: string): void {
    const { status, output } = getConnection();
    if (output?.id !== outputId || status === 'disconnected') return;

    if (status === 'connected') {
      this.client.sendAllNotesOff();
      this.client.releaseOutput();
    }
    const listedOutput = useOutputStore.getState().outputs.find(({ id }) => id === outputId);
    const { name } = listedOutput ?? output;
    setConnection({ status: 'disconnected', output: { ...output, name } });
    postNotice({ kind: 'warning', topic: 'connection', title: `${name} was disconnected` });
  }
}
