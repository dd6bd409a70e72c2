import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppBackground } from './useAppBackground';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useTimeout } from './useTimeout';
import { useUserDataActions } from './useUserData';

/** A throttle interval, not a debounce: continuous typing is saved too. */
const DRAFT_INTERVAL_MS = 300;

interface NoteDraftWriter {
  scheduleDraft: (body: string) => void;
  cancelDraft: () => void;
}

export function useNoteDraft(sectionId: string): NoteDraftWriter {
  const { saveDraft } = useUserDataActions();
  const showSaveError = useSaveErrorToast();
  const { startTimeout } = useTimeout(DRAFT_INTERVAL_MS);
  const pendingBodyRef = useRef<string>(null);

  function cancelDraft(): void {
    pendingBodyRef.current = null;
  }

  function flushDraft(): void {
    const body = pendingBodyRef.current;
    cancelDraft();
    if (body !== null) saveDraft(sectionId, body).catch(showSaveError);
  }

  function scheduleDraft(body: string): void {
    pendingBodyRef.current = body;
    startTimeout(flushDraft);
  }

  const handleUnmount = useEffectEvent(flushDraft);
  useEffect(() => () => handleUnmount(), []);
  useAppBackground(flushDraft);

  return { scheduleDraft, cancelDraft };
}
