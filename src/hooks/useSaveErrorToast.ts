import { useToast } from './useToast';

export const SAVE_ERROR_MESSAGE = "Couldn't save, try again";

/** Returns the rejection handler for store actions. */
export function useSaveErrorToast(): () => void {
  const { showToast } = useToast();
  return () => showToast(SAVE_ERROR_MESSAGE);
}
