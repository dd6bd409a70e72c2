import type { ReactNode } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeTime } from '@/services/format/formatRelativeTime';

import { AppText } from './AppText';

export function RelativeTime({ timestamp }: { timestamp: string }): ReactNode {
  const nowMs = useCurrentTime();
  return (
    <AppText variant="secondary" color="textMuted">
      {formatRelativeTime(timestamp, nowMs)}
    </AppText>
  );
}
