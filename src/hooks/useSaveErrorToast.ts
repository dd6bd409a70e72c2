import { useToast } from './useToast';

/** Returns the rejection handler for store actions. */
export function useSaveErrorToast(): () => void {
  const { showToast } = useToast();
  return () => showToast("Couldn't save, try again");
}
