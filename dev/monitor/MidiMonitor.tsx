import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '@/components/common/AppText';
import { createSelectedStyle } from '@/theme/colors';
import { surfaces } from '@/theme/surfaces';
import { layerColors, palette, radii, space } from '@/theme/tokens';

import { midiOutput } from '../previewAdapters';
import { describeMessage } from './describeMessage';
import { FAULT_SWITCHES } from './faultSwitches';

const POLL_INTERVAL_MS = 30;
const MAX_LINE_COUNT = 60;
/** No wider than the panel's padding, so that the tab covers no control. */
const TAB_WIDTH = space.ms;
const TAB_HEIGHT = 76;

/** A message is listed when its timestamp is due, which is when the gear would receive it. */
function readMessageLines(): string[] {
  const dueCount =
    midiOutput.messages.findLastIndex(({ timestampMs }) => timestampMs <= performance.now()) + 1;
  return midiOutput.messages
    .slice(Math.max(dueCount - MAX_LINE_COUNT, 0), dueCount)
    .map(({ timestampMs, bytes }) => `${(timestampMs / 1000).toFixed(3)} ${describeMessage(bytes)}`)
    .reverse();
}

function readSwitchStates(): boolean[] {
  return FAULT_SWITCHES.map((faultSwitch) => faultSwitch.isOn());
}

function usePolledList<Item>(readList: () => Item[]): Item[] {
  const [list, setList] = useState(readList);
  useEffect(() => {
    const intervalId = setInterval(() => {
      const newList = readList();
      setList((oldList) => (shallow(oldList, newList) ? oldList : newList));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readList]);
  return list;
}

function MessageLog(): ReactElement {
  const lines = usePolledList(readMessageLines);
  return (
    <ScrollView role="log" aria-label="Sent messages">
      <AppText variant="valueSmall" color={palette.textSoft}>
        {lines.join('\n') || 'Nothing sent yet'}
      </AppText>
    </ScrollView>
  );
}

function FaultSwitchList(): ReactElement {
  const states = usePolledList(readSwitchStates);
  return (
    <View style={styles.switches}>
      {FAULT_SWITCHES.map(({ label, isOn, setOn }, index) => (
        <Pressable
          key={label}
          role="switch"
          aria-checked={states[index]}
          style={[surfaces.card, styles.switch, states[index] && styles.switchOn]}
          onPress={() => setOn(!isOn())}
        >
          <AppText variant="caption">{label}</AppText>
        </Pressable>
      ))}
    </View>
  );
}

/** Lists what the fake output receives, and plugs, unplugs and fails outputs. */
export function MidiMonitor(): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {isOpen && (
        <View style={[surfaces.card, styles.monitor]}>
          <MessageLog />
          <FaultSwitchList />
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Monitor"
        aria-expanded={isOpen}
        style={styles.tab}
        onPress={() => setOpen(!isOpen)}
      >
        <AppText variant="rail" color={palette.textSecondary} style={styles.tabLabel}>
          MONITOR
        </AppText>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignItems: 'center',
    backgroundColor: palette.border,
    borderTopLeftRadius: space.xs,
    bottom: 0,
    height: TAB_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    position: 'absolute',
    right: 0,
    width: TAB_WIDTH,
  },
  tabLabel: { textAlign: 'center', transform: [{ rotate: '-90deg' }], width: TAB_HEIGHT },
  monitor: {
    backgroundColor: palette.background,
    borderColor: layerColors.B,
    bottom: space.sm,
    gap: space.sm,
    height: 360,
    padding: space.sm,
    position: 'absolute',
    right: TAB_WIDTH + space.xs,
    width: 344,
  },
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  switch: { borderRadius: radii.chip, paddingHorizontal: space.grid, paddingVertical: space.xxs },
  switchOn: createSelectedStyle(layerColors.B),
});
