import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SectionRow } from '@/components/browse/CitationRow';
import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { Card, getCardEdges } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { StackScreen } from '@/components/ui/StackScreen';
import { useConstitution } from '@/hooks/useConstitution';
import { getTopicSections } from '@/services/content/selectors';
import { formatCount } from '@/services/format/formatCount';

export default function TopicRoute(): ReactNode {
  const { topicId } = useLocalSearchParams<{ topicId: string }>();
  const constitution = useConstitution();
  const topic = constitution.topicsById.get(topicId);
  if (!topic) return <NotFoundScreen subject="Topic" />;

  const sections = getTopicSections(constitution, topic);
  const overline = `Topic · ${formatCount(sections.length, 'section')}`;

  return (
    <StackScreen>
      <List
        data={sections}
        keyExtractor={(section) => section.id}
        ListHeaderComponent={<ScreenHeading overline={overline} title={topic.label} />}
        renderItem={({ item: section, index }) => (
          <Card {...getCardEdges(index, sections.length)}>
            <SectionRow section={section} />
          </Card>
        )}
      />
    </StackScreen>
  );
}
