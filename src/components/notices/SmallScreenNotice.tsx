import { type ReactElement, useState } from 'react';
import { Dimensions } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppDialog, DialogHeader } from '@/components/common/AppDialog';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';

const MIN_RECOMMENDED_SIDE = 700;

function isWindowSmall(): boolean {
  const { width, height } = Dimensions.get('window');
  return Math.min(width, height) < MIN_RECOMMENDED_SIDE;
}

function dismissNotice(): void {
  updatePreferences({ smallScreenNoticeSeen: true });
}

/** Measured at launch only, so that resizing the window never interrupts a performance. */
export function SmallScreenNotice(): ReactElement | null {
  const [wasSmallAtLaunch] = useState(isWindowSmall);
  const hasBeenSeen = usePreferencesStore((state) => state.smallScreenNoticeSeen);
  if (!wasSmallAtLaunch || hasBeenSeen) return null;
  return (
    <AppDialog onDismiss={dismissNotice}>
      <DialogHeader
        image="tablet"
        title="Best on a full-size tablet"
        detail="Everything works on this screen, but a larger plane is easier to play."
      />
      <ActionButton label="Got it" variant="primary" onPress={dismissNotice} />
    </AppDialog>
  );
}
