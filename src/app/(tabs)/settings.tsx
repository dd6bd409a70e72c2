import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DataActions } from '@/components/settings/DataActions';
import { ReadingControls } from '@/components/settings/ReadingControls';
import { ReadingPreview } from '@/components/settings/ReadingPreview';
import { Card } from '@/components/ui/Card';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { MenuItem } from '@/components/ui/MenuItem';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeading } from '@/components/ui/ScreenHeading';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSettings } from '@/hooks/useSettings';
import { scrollContentStyle, spacing } from '@/services/theme/metrics';
import type { ThemePreference } from '@/types/userData';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export default function SettingsRoute(): ReactNode {
  const { settings, updateSettings } = useSettings();
  const { pushRoute } = useAppNavigation();

  return (
    <Screen>
      <ScrollView contentContainerStyle={scrollContentStyle}>
        <ScreenHeading title="Settings" />
        <GroupHeading isFirst>Reading</GroupHeading>
        <Card style={styles.readingCard}>
          <ReadingPreview />
          <ReadingControls />
        </Card>
        <GroupHeading>App theme</GroupHeading>
        <SegmentedControl
          label="App theme"
          segments={THEME_SEGMENTS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <GroupHeading>Your data</GroupHeading>
        <DataActions />
        <Card style={styles.aboutCard}>
          <MenuItem
            icon={Info}
            label="About Batayan"
            hasChevron
            onPress={() => pushRoute('/about')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  readingCard: { padding: spacing.md, gap: 10 },
  aboutCard: { marginTop: spacing.md },
});
