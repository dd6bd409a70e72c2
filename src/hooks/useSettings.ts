import type { Settings } from '@/types/userData';

import { useSaveErrorToast } from './useSaveErrorToast';
import { useUserData, useUserDataActions } from './useUserData';

interface SettingsControls {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsControls {
  const settings = useUserData((state) => state.settings);
  const actions = useUserDataActions();
  const showSaveError = useSaveErrorToast();
  return {
    settings,
    updateSettings: (changes) => actions.updateSettings(changes).catch(showSaveError),
  };
}
