import { useEffect, useEffectEvent } from 'react';

import type { UserDataState } from '@/types/userDataStore';

import { useToast } from './useToast';
import { useUserData } from './useUserData';

function selectUnreadableDataMessage(state: UserDataState): string | null {
  const kinds = [
    ...(state.unreadableNoteCount > 0 ? ['notes'] : []),
    ...(state.hasUnreadablePins ? ['pins'] : []),
  ];
  return kinds.length > 0 ? `Some ${kinds.join(' and ')} couldn't be read` : null;
}

export function useUnreadableDataMessage(): string | null {
  return useUserData(selectUnreadableDataMessage);
}

/** Reports unreadable notes or pins once, when start-up has read them all. */
export function useUnreadableDataToast(): void {
  const { showToast, hideToast } = useToast();
  const hasLoadedNotes = useUserData((state) => state.hasLoadedNotes);
  const message = useUnreadableDataMessage();
  const reportUnreadableData = useEffectEvent(() => {
    if (message !== null) showToast(message, { label: 'OK', onPress: hideToast });
  });

  useEffect(() => {
    if (hasLoadedNotes) reportUnreadableData();
  }, [hasLoadedNotes]);
}
