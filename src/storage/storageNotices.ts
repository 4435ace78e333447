import { formatList } from '@/core/formatList';
import { postNotice } from '@/stores/noticeStore';
import type { PresetSlot } from '@/stores/presetStore';

import type { LiveRow } from './liveRows';

/** Returns, for example, "plane, pitches and settings". */
function formatLabels(rows: readonly LiveRow[]): string {
  return formatList(rows.map((row) => row.label));
}

/** Posts one notice for all of `rows` that could not be loaded, if there are any. */
export function reportUnreadableRows(rows: readonly LiveRow[]): void {
  const unreadableRows = rows.filter(
    ({ readStatus }) => readStatus === 'backedUp' || readStatus === 'failed'
  );
  if (unreadableRows.length === 0) return;

  const failedRows = rows.filter(({ readStatus }) => readStatus === 'failed');
  postNotice({
    kind: 'warning',
    title: `Couldn’t load your ${formatLabels(unreadableRows)}`,
    detail:
      failedRows.length > 0
        ? `Changes to your ${formatLabels(failedRows)} won’t be saved, so reopen Isochron to try again.`
        : 'A copy of the saved data was kept.',
  });
}

/** Posts one notice for all of `slots` that are damaged, if there are any. */
export function reportDamagedSlots(slots: readonly PresetSlot[]): void {
  const slotNumbers = slots.flatMap(({ status }, index) =>
    status === 'damaged' ? [index + 1] : []
  );
  if (slotNumbers.length === 0) return;

  const isSingle = slotNumbers.length === 1;
  postNotice({
    kind: 'warning',
    title: isSingle ? 'Couldn’t load a preset' : `Couldn’t load ${slotNumbers.length} presets`,
    detail: isSingle
      ? `Slot ${slotNumbers[0]} shows “Damaged”, and its data was kept.`
      : 'Their slots show “Damaged”, and their data was kept.',
  });
}

export function reportAutosaveFailure(): void {
  postNotice({
    kind: 'warning',
    title: 'Couldn’t save your changes',
    detail: 'Isochron will keep trying, but your device may be full.',
  });
}
