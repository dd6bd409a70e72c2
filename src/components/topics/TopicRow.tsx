import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { getTopicSections } from '@/services/content/selectors';
import { formatCount } from '@/services/format/formatCount';
import { getTopicHref } from '@/services/navigation/routes';
import type { Section } from '@/types/content';
import type { TopicMatch } from '@/types/search';

function describeSections(sections: Section[]): string {
  const [firstSection] = sections;
  return firstSection && sections.length === 1
    ? formatShortCitation(firstSection)
    : formatCount(sections.length, 'section');
}

export function TopicRow({ topic, matchedAlias }: TopicMatch): ReactNode {
  const { pushRoute } = useAppNavigation();
  const location = describeSections(getTopicSections(useConstitution(), topic));
  return (
    <Row hasChevron onPress={() => pushRoute(getTopicHref(topic))} style={styles.row}>
      <AppText variant="rowTitle">{topic.label}</AppText>
      <AppText variant="secondary" color="textMuted">
        {matchedAlias === null ? location : `${location} · Also “${matchedAlias}”`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
