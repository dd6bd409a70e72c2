import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

import { scrollContentStyle } from '@/services/theme/metrics';

// By default FlashList holds the visible rows in position, which hides a row added at the top.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      contentContainerStyle={scrollContentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      {...props}
    />
  );
}
