import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="Page" />;
}
