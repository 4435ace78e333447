import type { ReactElement } from 'react';

import { App } from '@/App';

import { MidiMonitor } from './monitor/MidiMonitor';
import { keyValueStore, midiOutput } from './previewAdapters';

export function Preview(): ReactElement {
  return (
    <>
      <App midiOutput={midiOutput} keyValueStore={keyValueStore} />
      <MidiMonitor />
    </>
  );
}
