import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useSaveErrorToast } from '@/hooks/useSaveErrorToast';
import { useTheme } from '@/hooks/useTheme';
import { useUserData, useUserDataActions } from '@/hooks/useUserData';
import { spacing, spreadRowStyle } from '@/services/theme/metrics';
import type { RecentSearch } from '@/types/userData';

import { SCOPE_LABELS } from './scopeLabels';

interface RecentSearchListProps {
  onSelect: (recentSearch: RecentSearch) => void;
}

export function RecentSearchList({ onSelect }: RecentSearchListProps): ReactNode {
  const { colors } = useTheme();
  const recentSearches = useUserData((state) => state.recentSearches);
  const { clearRecentSearches, removeRecentSearch } = useUserDataActions();
  const showSaveError = useSaveErrorToast();

  if (recentSearches.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Find any provision"
        message="Try a subject like double jeopardy, a question, or a citation like Art. III, Sec. 1. Put an exact phrase in quotes."
      />
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color="textMuted">
          Recent searches
        </AppText>
        <TextButton
          label="Clear all"
          variant="label"
          onPress={() => clearRecentSearches().catch(showSaveError)}
        />
      </View>
      {recentSearches.map((recentSearch, index) => {
        const { query, scope } = recentSearch;
        return (
          <View
            key={`${scope}:${query}`}
            style={[styles.item, index > 0 && styles.divider, { borderColor: colors.border }]}
          >
            <Row
              leading={<Icon icon={History} color="textMuted" />}
              onPress={() => onSelect(recentSearch)}
              style={styles.row}
            >
              <AppText numberOfLines={2}>{query}</AppText>
              <AppText variant="secondary" color="textMuted">
                {SCOPE_LABELS[scope]}
              </AppText>
            </Row>
            <IconButton
              icon={X}
              label={`Remove ${query}`}
              color="textMuted"
              size={18}
              onPress={() => removeRecentSearch(query, scope).catch(showSaveError)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: { ...spreadRowStyle, paddingHorizontal: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  divider: { borderTopWidth: 1 },
  row: { flex: 1, paddingRight: 0 },
});
