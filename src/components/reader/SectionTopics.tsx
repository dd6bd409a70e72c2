import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { getSectionTopics } from '@/services/content/selectors';
import { getTopicSectionsHref } from '@/services/navigation/routes';
import { spacing } from '@/services/theme/metrics';

const COLLAPSED_TOPIC_COUNT = 6;

export function SectionTopics({ sectionId }: { sectionId: string }): ReactNode {
  const { pushRoute } = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topics = getSectionTopics(useConstitution(), sectionId);
  const visibleTopics = isExpanded ? topics : topics.slice(0, COLLAPSED_TOPIC_COUNT);
  const hiddenCount = topics.length - visibleTopics.length;

  return (
    <>
      <GroupHeading color="textMuted">Topics</GroupHeading>
      <View style={styles.chips}>
        {visibleTopics.map(({ id, label }) => (
          <Chip key={id} label={label} onPress={() => pushRoute(getTopicSectionsHref(id))} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={`Show ${hiddenCount} more`}
            variant="label"
            color="accent"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
