import { formatShortCitation } from '@/services/citation/formatCitation';
import type { Section } from '@/types/content';
import type { Pin } from '@/types/userData';

import { SAVE_ERROR_MESSAGE, useSaveErrorToast } from './useSaveErrorToast';
import { useToast } from './useToast';
import { useUserDataActions } from './useUserData';

interface PinActions {
  togglePin: (section: Section) => void;
  /** Offers Undo. Never rejects. */
  removePin: (section: Section, pin: Pin) => Promise<void>;
}

export function usePinActions(): PinActions {
  const actions = useUserDataActions();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();

  function offerUndo(message: string, pin: Pin): void {
    showToast(message, {
      label: 'Undo',
      onPress: () => actions.restorePin(pin).catch(() => offerUndo(SAVE_ERROR_MESSAGE, pin)),
    });
  }

  return {
    togglePin: (section) => {
      actions.togglePin(section.id).then((isPinned) => {
        showToast(`${isPinned ? 'Pinned' : 'Unpinned'} ${formatShortCitation(section)}`);
      }, showSaveError);
    },
    removePin: (section, pin) =>
      actions
        .removePin(section.id)
        .then(() => offerUndo(`Unpinned ${formatShortCitation(section)}`, pin), showSaveError),
  };
}
