import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface NotFoundScreenProps {
  subject: 'Article' | 'Part' | 'Section' | 'Topic' | 'Page';
}

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactNode {
  const { goHome } = useAppNavigation();
  return (
    <StackScreen>
      <EmptyState
        icon={FileQuestionMark}
        title={`${subject} not found`}
        message="This link doesn’t lead to anything in the 1987 Constitution."
        action={{ label: 'Browse Articles', onPress: goHome }}
      />
    </StackScreen>
  );
}
