import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

export function UnreadableContentScreen(): ReactNode {
  return (
    <ErrorScreen
      icon={BookX}
      title="The text couldn’t be opened"
      message="Your notes and pins are safe. Restart Batayan, or update it from your app store. Don’t uninstall it, as that would delete your notes."
    />
  );
}
