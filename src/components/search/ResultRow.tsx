import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { formatShortCitation } from '@/services/citation/formatCitation';
import { createSnippet } from '@/services/search/createSnippet';
import { spacing } from '@/services/theme/metrics';

import type { ResultItem } from './createResultItems';
import { ShortcutRow } from './ShortcutRow';
import { SnippetRow } from './SnippetRow';

export interface ResultActions {
  onOpen: (href: Href) => void;
  onSwitchToAll: () => void;
}

interface ResultRowProps extends ResultActions {
  item: ResultItem;
  onExpandNotes: () => void;
}

export function ResultRow({
  item,
  onOpen,
  onSwitchToAll,
  onExpandNotes,
}: ResultRowProps): ReactNode {
  const index = useSearchIndex();
  switch (item.kind) {
    case 'heading':
      return (
        <GroupHeading color="textMuted" style={styles.heading}>
          {item.title}
        </GroupHeading>
      );
    case 'message':
      return (
        <View style={styles.message}>
          <Notice message={item.message} />
        </View>
      );
    case 'citation':
    case 'bestMatch':
      return <ShortcutRow item={item} onPress={() => onOpen(item.href)} />;
    case 'note':
      return <SnippetRow {...item} font="sans" onPress={() => onOpen(item.href)} />;
    case 'text':
      return (
        <SnippetRow
          citation={formatShortCitation(item.section)}
          caption={item.section.caption}
          snippet={createSnippet(index, item.section, item.queryText)}
          font="serif"
          onPress={() => onOpen(item.href)}
        />
      );
    case 'moreNotes':
    case 'hiddenMatches':
      return (
        <Row hasChevron onPress={item.kind === 'moreNotes' ? onExpandNotes : onSwitchToAll}>
          <AppText variant="rowTitle" color="primary">
            {item.label}
          </AppText>
        </Row>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: 0 },
  message: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
