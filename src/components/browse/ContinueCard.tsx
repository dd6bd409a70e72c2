import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { useTheme } from '@/hooks/useTheme';
import { useUserData } from '@/hooks/useUserData';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { getReaderHref } from '@/services/navigation/routes';
import { radius, spacing } from '@/services/theme/metrics';

export function ContinueCard(): ReactNode {
  const { colors } = useTheme();
  const { sectionsById } = useConstitution();
  const { pushRoute } = useAppNavigation();
  const position = useUserData((state) => state.readingPosition);
  const section = position && sectionsById.get(position.sectionId);
  if (!position || !section) return null;

  const citation = formatShortCitation(section);
  const percentRead = Math.round(position.scrollFraction * 100);
  const href = getReaderHref(section.id, {
    scrollFraction: String(position.isAtTop ? 0 : position.scrollFraction),
  });

  return (
    <Touchable
      aria-label={`Continue reading, ${citation}, ${section.caption}, ${percentRead}% read`}
      onPress={() => pushRoute(href)}
      style={[styles.card, { backgroundColor: colors.featureCard }]}
    >
      <AppText variant="overline" color="featureCardAccent">
        Continue reading
      </AppText>
      <View style={styles.row}>
        <AppText variant="heading" color="onFeatureCard" style={styles.citation}>
          {citation}
        </AppText>
        <Icon icon={ArrowRight} color="onFeatureCard" />
      </View>
      <AppText variant="secondary" color="onFeatureCard" style={styles.caption}>
        {section.caption}
      </AppText>
      <View style={styles.row}>
        <View style={styles.track}>
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.remainder,
              { backgroundColor: colors.onFeatureCard },
            ]}
          />
          <View style={{ width: `${percentRead}%`, backgroundColor: colors.featureCardAccent }} />
        </View>
        <AppText variant="secondary" color="onFeatureCard">{`${percentRead}% read`}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  citation: { flex: 1 },
  caption: { marginBottom: spacing.sm },
  track: { flex: 1, flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
  remainder: { opacity: 0.25 },
});
