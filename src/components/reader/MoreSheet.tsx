import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReadingControls } from '@/components/settings/ReadingControls';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { MenuItem } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useTheme } from '@/hooks/useTheme';
import { formatCitation, formatSectionQuotation } from '@/services/citation/formatCitation';
import { spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { QuotationActions } from './QuotationActions';

interface MoreSheetProps {
  section: Section;
  isOpen: boolean;
  onClose: () => void;
  onOpenSearch: () => void;
}

export function MoreSheet({ section, isOpen, onClose, onOpenSearch }: MoreSheetProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MenuSheet label="Section menu" isOpen={isOpen} onClose={onClose}>
      <View style={styles.actions}>
        <QuotationActions
          subject="section"
          citation={formatCitation(section)}
          quotation={formatSectionQuotation(section)}
          onDone={onClose}
        />
        <MenuItem icon={Search} label="Search" onPress={onOpenSearch} />
      </View>
      <View style={[styles.reading, { borderColor: colors.border }]}>
        <GroupHeading isFirst>Reading</GroupHeading>
        <ReadingControls />
      </View>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  reading: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, borderTopWidth: 1 },
});
