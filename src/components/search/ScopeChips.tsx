import { type ComponentRef, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/services/theme/metrics';
import { SEARCH_SCOPES, type SearchScope } from '@/types/search';

import { SCOPE_LABELS } from './scopeLabels';

const SELECTED_CHIP_INSET = 120;

interface ScopeChipsProps {
  selectedScope: SearchScope;
  onSelect: (scope: SearchScope) => void;
}

export function ScopeChips({ selectedScope, onSelect }: ScopeChipsProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chipOffsetsRef = useRef(new Map<SearchScope, number>());

  // A recent search or "Switch to All" can select a chip that is off screen.
  useEffect(() => {
    const chipOffset = chipOffsetsRef.current.get(selectedScope) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipOffset - SELECTED_CHIP_INSET),
      animated: false,
    });
  }, [selectedScope]);

  return (
    <View role="radiogroup" aria-label="Scope" collapsable={false}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {SEARCH_SCOPES.map((scope) => (
          <Chip
            key={scope}
            role="radio"
            aria-checked={scope === selectedScope}
            label={SCOPE_LABELS[scope]}
            isFilled={scope === selectedScope}
            onLayout={(event) => chipOffsetsRef.current.set(scope, event.nativeEvent.layout.x)}
            onPress={() => onSelect(scope)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 6 },
});
