import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.observeEnabled(setIsEnabled), [screenReader]);
  return isEnabled;
}

/** Announces `message` each time it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message !== null) screenReader.announceMessage(message);
  }, [message, screenReader]);
}
