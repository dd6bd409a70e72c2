import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { getPartSections } from '@/services/content/selectors';
import { formatCount } from '@/services/format/formatCount';
import { getPartHref } from '@/services/navigation/routes';
import { scrollContentStyle, spacing } from '@/services/theme/metrics';
import type { Part } from '@/types/content';

interface PartListProps {
  heading: ReactElement;
  parts: Part[];
}

export function PartList({ heading, parts }: PartListProps): ReactNode {
  const constitution = useConstitution();
  const { pushRoute } = useAppNavigation();
  return (
    <ScrollView contentContainerStyle={scrollContentStyle}>
      {heading}
      {parts.map(({ id, letter, title }) => (
        <Card key={id} style={styles.card}>
          <Row
            hasChevron
            leading={
              <AppText variant="numeral" color="primary" style={styles.letter}>
                {letter}
              </AppText>
            }
            onPress={() => pushRoute(getPartHref(id))}
            style={styles.row}
          >
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="secondary" color="textMuted">
              {formatCount(getPartSections(constitution, id).length, 'section')}
            </AppText>
          </Row>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { paddingVertical: 20 },
  letter: { minWidth: 28 },
});
