import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => screenReader.observeEnabled(setIsEnabled), [screenReader]);
  return isEnabled;
}

/** Announces `message` each time it or `repeatKey` changes, unless it is null. */
export function useAnnouncement(message: string | null, repeatKey?: string): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message !== null) screenReader.announceMessage(message);
  }, [message, repeatKey, screenReader]);
}
