import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { getReaderHref } from '@/services/navigation/routes';
import { spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { SectionMarks } from './SectionMarks';

/** A section in the list of its own Article or part. */
export function NumberedSectionRow({ section }: { section: Section }): ReactNode {
  const { colors } = useTheme();
  const { pushRoute } = useAppNavigation();
  const badge = section.number !== null && (
    <View
      role="img"
      collapsable={false}
      aria-label={`Section ${section.number}`}
      style={[styles.badge, { backgroundColor: colors.primaryMuted }]}
    >
      <AppText variant="badge" color="primary">
        {section.number}
      </AppText>
    </View>
  );

  return (
    <Row
      leading={badge}
      trailing={<SectionMarks sectionId={section.id} />}
      onPress={() => pushRoute(getReaderHref(section.id))}
    >
      <AppText variant="rowTitle">{section.caption}</AppText>
      <AppText variant="secondary" color="textMuted">
        {formatExcerpt(section.text)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
