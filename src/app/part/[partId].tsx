import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleSectionList } from '@/components/browse/ArticleSectionList';
import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { useConstitution } from '@/hooks/useConstitution';
import { getPartSections } from '@/services/content/selectors';
import { formatCount } from '@/services/format/formatCount';

export default function PartRoute(): ReactNode {
  const { partId } = useLocalSearchParams<{ partId: string }>();
  const constitution = useConstitution();
  const part = constitution.partsById.get(partId);
  if (!part?.letter) return <NotFoundScreen subject="Part" />;

  const sections = getPartSections(constitution, partId);
  const overline = `Article ${part.id} · ${formatCount(sections.length, 'section')}`;

  return (
    <StackScreen>
      <ArticleSectionList
        heading={<ScreenHeading overline={overline} title={part.title} />}
        sections={sections}
      />
    </StackScreen>
  );
}
