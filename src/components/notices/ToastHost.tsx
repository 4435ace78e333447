import { type ReactElement, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useHistoryStore } from '@/stores/historyStore';
import { type Notice, removeNotice, useNoticeStore } from '@/stores/noticeStore';
import { NOTE_STRIP_HEIGHT } from '@/theme/screenLayout';
import { space } from '@/theme/tokens';

import { NoticeToast } from './NoticeToast';

const MAX_TOAST_WIDTH = 360;
/** The library keeps only the last of the toasts that it is given in one frame. */
const SHOW_INTERVAL_MS = 50;
const MIN_DURATION_MS = 3000;
const MIN_UNDO_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 70;
const UNDO_TOPIC = 'undo';

interface ToastHostProps {
  /** Over an editor, toasts cover the note strip rather than a row of controls. */
  isOverEditor: boolean;
}

/** Returns the toast's id. */
function showNotice(container: ToastContainer, notice: Notice): string {
  const text = [notice.title, notice.detail].filter(Boolean).join('. ');
  const minDurationMs = notice.isUndoable ? MIN_UNDO_DURATION_MS : MIN_DURATION_MS;
  const duration = Math.max(text.length * READING_MS_PER_CHARACTER, minDurationMs);
  AccessibilityInfo.announceForAccessibility(text);
  return container.show(text, { duration, data: notice });
}

function hideToast(container: ToastContainer | null, toastId: string | undefined): void {
  if (toastId && container?.isOpen(toastId)) container.hide(toastId);
}

/** Shows the pending notices as toasts at the bottom of its parent, the plane. */
export function ToastHost({ isOverEditor }: ToastHostProps): ReactElement {
  const { planeSize, hasBars } = useScreenLayout();
  const nextNotice = useNoticeStore((state) => state.pendingNotices.at(0));
  const container = useRef<ToastContainer>(null);
  const [toastIdsByTopic] = useState(() => new Map<string, string>());

  // Undo reverts the latest edit, so the offer ends with the next change of the history.
  useEffect(
    () =>
      useHistoryStore.subscribe(() =>
        hideToast(container.current, toastIdsByTopic.get(UNDO_TOPIC))
      ),
    [toastIdsByTopic]
  );

  useEffect(() => {
    if (!nextNotice) return undefined;
    const timerId = setTimeout(() => {
      const topic = nextNotice.isUndoable ? UNDO_TOPIC : (nextNotice.topic ?? nextNotice.title);
      removeNotice(nextNotice);
      hideToast(container.current, toastIdsByTopic.get(topic));
      if (container.current) toastIdsByTopic.set(topic, showNotice(container.current, nextNotice));
    }, SHOW_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [nextNotice, toastIdsByTopic]);

  const isOverStrip = isOverEditor && hasBars;
  const bottom = isOverStrip ? space.xxs - NOTE_STRIP_HEIGHT : space.md;
  const width = isOverStrip ? planeSize : Math.min(planeSize - 2 * space.ms, MAX_TOAST_WIDTH);
  return (
    <View style={[styles.anchor, { bottom, transform: [{ translateX: -width / 2 }], width }]}>
      <ToastContainer
        ref={container}
        offset={0}
        swipeEnabled={false}
        renderToast={({ data, open, onHide }) => (
          <NoticeToast notice={data as Notice} isOpen={open} onDismiss={onHide} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { left: '50%', pointerEvents: 'box-none', position: 'absolute', top: 0 },
});
