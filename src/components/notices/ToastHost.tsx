import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ToastContainer from 'react-native-toast-notifications';

import { useScreenLayout } from '@/hooks/useScreenLayout';
import { useHistoryStore } from '@/stores/historyStore';
import { type Notice, removeNotice, useNoticeStore } from '@/stores/noticeStore';
import { space } from '@/theme/tokens';

import { NoticeToast } from './NoticeToast';

const MAX_TOAST_WIDTH = 340;
const SHOW_INTERVAL_MS = 50;
const MIN_DURATION_MS = 3000;
const MIN_UNDO_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 70;

/** Returns the toast's id. */
function showNotice(container: ToastContainer, notice: Notice): string {
  const text = [notice.title, notice.detail].filter(Boolean).join('. ');
  const minDurationMs = notice.isUndoable ? MIN_UNDO_DURATION_MS : MIN_DURATION_MS;
  // A repeated notice shares its id with the toast that is still showing it.
  const id = notice.isUndoable ? undefined : text;
  if (id && container.isOpen(id)) return id;

  AccessibilityInfo.announceForAccessibility(text);
  return container.show(text, {
    // An `id` of undefined would replace the one that the library generates.
    ...(id && { id }),
    duration: Math.max(text.length * READING_MS_PER_CHARACTER, minDurationMs),
    data: notice,
  });
}

/** Shows the pending notices as toasts at the bottom of its parent, the plane. */
export function ToastHost(): ReactElement {
  const { planeSize } = useScreenLayout();
  const nextNotice = useNoticeStore((state) => state.pendingNotices.at(0));
  const container = useRef<ToastContainer>(null);
  const undoToastId = useRef<string | null>(null);

  // Undo reverts the latest edit, so the offer ends with the next change of the history.
  useEffect(
    () =>
      useHistoryStore.subscribe(() => {
        if (undoToastId.current !== null) container.current?.hide(undoToastId.current);
        undoToastId.current = null;
      }),
    []
  );

  useEffect(() => {
    if (!nextNotice) return undefined;
    // The library keeps only the last of the toasts that it is given in one frame.
    const timerId = setTimeout(() => {
      removeNotice(nextNotice);
      if (!container.current) return;
      const toastId = showNotice(container.current, nextNotice);
      if (nextNotice.isUndoable) undoToastId.current = toastId;
    }, SHOW_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [nextNotice]);

  const width = Math.min(planeSize - 2 * space.ms, MAX_TOAST_WIDTH);
  return (
    <View style={[styles.anchor, { transform: [{ translateX: -width / 2 }], width }]}>
      <ToastContainer
        ref={container}
        offset={space.md}
        swipeEnabled={false}
        renderToast={({ data, open, onHide }) => (
          <NoticeToast notice={data as Notice} isOpen={open} onDismiss={onHide} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { bottom: 0, left: '50%', pointerEvents: 'box-none', position: 'absolute', top: 0 },
});
