import Copy from 'lucide-react-native/icons/copy';
import Quote from 'lucide-react-native/icons/quote';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { MenuItem } from '@/components/ui/MenuItem';
import { useTextSharing } from '@/hooks/useTextSharing';

const LABELS = {
  section: { copy: 'Copy text', copied: 'Text copied', share: 'Share' },
  paragraph: { copy: 'Copy paragraph', copied: 'Paragraph copied', share: 'Share paragraph' },
};

interface QuotationActionsProps {
  subject: keyof typeof LABELS;
  citation: string;
  quotation: string;
  onDone: () => void;
}

export function QuotationActions({
  subject,
  citation,
  quotation,
  onDone,
}: QuotationActionsProps): ReactNode {
  const { copyText, shareText } = useTextSharing();
  const labels = LABELS[subject];

  function copyAndClose(text: string, successMessage: string): void {
    copyText(text, successMessage);
    onDone();
  }

  function shareAndClose(): void {
    shareText(quotation);
    onDone();
  }

  return (
    <>
      <MenuItem
        icon={Copy}
        label={labels.copy}
        onPress={() => copyAndClose(quotation, labels.copied)}
      />
      <MenuItem
        icon={Quote}
        label="Copy citation"
        detail={citation}
        onPress={() => copyAndClose(citation, 'Citation copied')}
      />
      <MenuItem icon={Share} label={labels.share} onPress={shareAndClose} />
    </>
  );
}
