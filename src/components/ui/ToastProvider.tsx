import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { useServices } from '@/hooks/useServices';
import {
  type ToastContent,
  ToastContentContext,
  type ToastControls,
  ToastControlsContext,
} from '@/hooks/useToast';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 7000;
const SCREEN_READER_ACTION_DURATION_MS = 30_000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const { screenReader } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    const actionDurationMs = isScreenReaderEnabled
      ? SCREEN_READER_ACTION_DURATION_MS
      : ACTION_DURATION_MS;
    const durationMs = content.action ? actionDurationMs : MESSAGE_DURATION_MS;
    const timeoutId = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [content, isScreenReaderEnabled]);

  const controls: ToastControls = {
    showToast: (message, action) => {
      setContent({ message, action });
      screenReader.announceMessage(message);
    },
    hideToast: () => setContent(null),
  };

  return (
    <ToastControlsContext value={controls}>
      <ToastContentContext value={content}>{children}</ToastContentContext>
    </ToastControlsContext>
  );
}
