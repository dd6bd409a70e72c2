import { formatCount, formatCounts } from '@/services/format/formatCount';
import type { StoredCounts } from '@/types/userDataStore';

import { type ConfirmationRequest, useConfirmation } from './useConfirmation';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useToast } from './useToast';
import { useUserDataActions } from './useUserData';

interface ClearingPrompt extends Omit<ConfirmationRequest, 'onConfirm'> {
  itemCount: number;
  emptyMessage: string;
  successMessage: string;
}

function createRecentReadsPrompt({ recentReadCount }: StoredCounts): ClearingPrompt {
  return {
    itemCount: recentReadCount,
    title: `Clear ${formatCount(recentReadCount, 'recently read section')}?`,
    message: 'Your notes, pins and reading position stay.',
    confirmLabel: 'Clear',
    emptyMessage: 'No recent reading to clear',
    successMessage: 'Recent reading cleared',
  };
}

function createRecentSearchesPrompt({ recentSearchCount }: StoredCounts): ClearingPrompt {
  return {
    itemCount: recentSearchCount,
    title: `Clear ${formatCount(recentSearchCount, 'recent search', 'recent searches')}?`,
    message: 'Your notes, pins and recent reading stay.',
    confirmLabel: 'Clear',
    emptyMessage: 'No search history to clear',
    successMessage: 'Search history cleared',
  };
}

function createNotesAndPinsPrompt(counts: StoredCounts): ClearingPrompt {
  const { noteCount, pinCount, draftCount, recoveryCopyCount } = counts;
  const otherItems = formatCounts(
    [draftCount, 'unsaved draft'],
    [recoveryCopyCount, 'recovery copy', 'recovery copies'],
  );
  return {
    itemCount: noteCount + pinCount + draftCount + recoveryCopyCount,
    title: `Delete ${formatCount(noteCount, 'note')} and ${formatCount(pinCount, 'pin')}?`,
    message: otherItems
      ? `This also deletes ${otherItems}. It can’t be undone.`
      : 'This can’t be undone.',
    confirmLabel: 'Delete',
    emptyMessage: 'No notes or pins to delete',
    successMessage: 'Notes and pins deleted',
  };
}

interface DataClearing {
  clearRecentReads: () => void;
  clearRecentSearches: () => void;
  deleteAllNotesAndPins: () => void;
}

/** Each action counts what is in storage, and asks before it removes that. */
export function useDataClearing(): DataClearing {
  const actions = useUserDataActions();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();

  function confirmClearing(
    createPrompt: (counts: StoredCounts) => ClearingPrompt,
    clearData: () => Promise<void>,
  ): void {
    actions.countStoredData().then((counts) => {
      const { itemCount, emptyMessage, successMessage, ...request } = createPrompt(counts);
      if (itemCount === 0) {
        showToast(emptyMessage);
        return;
      }
      requestConfirmation({
        ...request,
        onConfirm: () => clearData().then(() => showToast(successMessage), showSaveError),
      });
    }, showSaveError);
  }

  return {
    clearRecentReads: () => confirmClearing(createRecentReadsPrompt, actions.clearRecentReads),
    clearRecentSearches: () =>
      confirmClearing(createRecentSearchesPrompt, actions.clearRecentSearches),
    deleteAllNotesAndPins: () =>
      confirmClearing(createNotesAndPinsPrompt, actions.deleteAllNotesAndPins),
  };
}
