import { postNotice } from '@/stores/noticeStore';

export function reportLimitReached(maxCount: number, objectKind: 'triggers' | 'playheads'): void {
  postNotice({
    kind: 'warning',
    title: 'Limit reached',
    detail: `${maxCount} ${objectKind} at most. Delete some in EDIT.`,
  });
}
