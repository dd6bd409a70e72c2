import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { Reader } from '@/components/reader/Reader';
import { useConstitution } from '@/hooks/useConstitution';
import { ThemeContext } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { PAGE_THEMES } from '@/services/theme/themes';
import type { ReaderParams } from '@/types/reader';

export default function ReaderRoute(): ReactNode {
  const params = useLocalSearchParams<ReaderParams>();
  const section = useConstitution().sectionsById.get(params.sectionId);
  const pageTone = useUserData((state) => state.settings.pageTone);
  if (!section) return <NotFoundScreen subject="Section" />;

  return (
    <ThemeContext value={PAGE_THEMES[pageTone]}>
      <Reader section={section} params={params} />
    </ThemeContext>
  );
}
