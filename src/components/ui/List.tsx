import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useState } from 'react';

import { useAfterTransition } from '@/hooks/useAfterTransition';
import { scrollContentStyle } from '@/services/theme/metrics';

// Each batch costs a synchronous layout pass, and the default is two rows.
const RENDER_OPTIONS = { initialDrawBatchSize: 8 };
const DRAW_DISTANCE = 250;

/**
 * `data` must not shrink while the list is mounted: FlashList 2.3 throws when a removed row's
 * layout event arrives late. Give the list a new `key` instead.
 */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // Off-screen rows would delay the first paint, so they wait for the screen's transition.
  const [drawDistance, setDrawDistance] = useState(0);
  useAfterTransition(() => setDrawDistance(DRAW_DISTANCE));

  return (
    <FlashList
      drawDistance={drawDistance}
      overrideProps={RENDER_OPTIONS}
      contentContainerStyle={scrollContentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
