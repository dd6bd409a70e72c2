import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConstitution } from '@/hooks/useConstitution';
import { formatExcerpt } from '@/services/format/formatExcerpt';
import { getReaderHref } from '@/services/navigation/routes';

const OPENING_PHRASE_LENGTH = 34;

export function PreambleTile(): ReactNode {
  const [preamble] = useConstitution().sections;
  const { pushRoute } = useAppNavigation();
  if (!preamble) return null;

  return (
    <Card>
      <Row hasChevron onPress={() => pushRoute(getReaderHref(preamble.id))}>
        <AppText variant="subheading" color="primary">
          Preamble
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {formatExcerpt(preamble.text, OPENING_PHRASE_LENGTH)}
        </AppText>
      </Row>
    </Card>
  );
}
