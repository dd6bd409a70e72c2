import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MenuSheet } from '@/components/ui/MenuSheet';
import {
  formatParagraphQuotation,
  formatPinpointCitation,
  formatShortPinpointCitation,
} from '@/services/citation/formatCitation';
import { spacing } from '@/services/theme/metrics';
import type { Section } from '@/types/content';

import { QuotationActions } from './QuotationActions';

export interface ParagraphSelection {
  section: Section;
  paragraphIndex: number;
}

interface ParagraphSheetProps {
  selection: ParagraphSelection;
  isOpen: boolean;
  onClose: () => void;
}

export function ParagraphSheet({ selection, isOpen, onClose }: ParagraphSheetProps): ReactNode {
  const { section, paragraphIndex } = selection;
  return (
    <MenuSheet label="Paragraph menu" isOpen={isOpen} onClose={onClose}>
      <View style={styles.actions}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {formatShortPinpointCitation(section, paragraphIndex)}
        </AppText>
        <QuotationActions
          subject="paragraph"
          citation={formatPinpointCitation(section, paragraphIndex)}
          quotation={formatParagraphQuotation(section, paragraphIndex)}
          onDone={onClose}
        />
      </View>
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 6, paddingHorizontal: spacing.sm },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
