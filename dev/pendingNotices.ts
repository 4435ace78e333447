import { type Notice, useNoticeStore } from '@/stores/noticeStore';

/** Empties the notice queue, as the screen would, and returns what it held. */
export function takePendingNotices(): readonly Notice[] {
  const { pendingNotices } = useNoticeStore.getState();
  useNoticeStore.setState({ pendingNotices: [] });
  return pendingNotices;
}
