import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pin from 'lucide-react-native/icons/pin';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchHandle } from '@/components/search/SearchHandle';
import { useTheme } from '@/hooks/useTheme';
import { useWindowSizeClass } from '@/hooks/useWindowSizeClass';
import { columnStyle, radius } from '@/services/theme/metrics';

import { TabButton } from './TabButton';

const TABS_BY_ROUTE_NAME = new Map([
  ['index', { label: 'Articles', icon: BookOpen }],
  ['topics', { label: 'Topics', icon: ArrowDownAZ }],
  ['pinned', { label: 'Pinned', icon: Pin }],
  ['settings', { label: 'Settings', icon: Settings2 }],
]);

interface TabBarProps extends BottomTabBarProps {
  onOpenSearch: () => void;
  onHeightChange: (height: number) => void;
}

export function TabBar({
  state,
  emitter,
  navigateToTab,
  insets,
  onOpenSearch,
  onHeightChange,
}: TabBarProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useWindowSizeClass();
  const hasSearchHandle = state.routes[state.index]?.name !== 'settings';
  const barStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function selectTab(routeKey: string): void {
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigateToTab(routeKey);
  }

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[barStyle, hasSearchHandle && styles.sheetShape]}
    >
      <View style={[columnStyle, isShort && styles.singleRow]}>
        <View style={isShort && styles.halfRow}>
          {hasSearchHandle && <SearchHandle onOpen={onOpenSearch} />}
        </View>
        <View role="tablist" collapsable={false} style={[styles.tabs, isShort && styles.halfRow]}>
          {state.routes.map(({ key, name }, index) => {
            const tab = TABS_BY_ROUTE_NAME.get(name);
            return (
              tab && (
                <TabButton
                  key={key}
                  {...tab}
                  isSelected={index === state.index}
                  onPress={() => selectTab(key)}
                />
              )
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the screen show behind the round corners.
  sheetShape: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  singleRow: { flexDirection: 'row', alignItems: 'flex-end' },
  halfRow: { flex: 1 },
  tabs: { flexDirection: 'row' },
});
