import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmationContext, type ConfirmationRequest } from '@/hooks/useConfirmation';
import { usePresence } from '@/hooks/usePresence';

import { ConfirmDialog } from './ConfirmDialog';
import { ModalBackground } from './ModalLayer';

/** Renders the dialog over `children`. A native modal screen needs a provider of its own. */
export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const { isMounted, progress } = usePresence(isOpen);

  function requestConfirmation(nextRequest: ConfirmationRequest): void {
    Keyboard.dismiss();
    setRequest(nextRequest);
    setIsOpen(true);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <ModalBackground isCovered={isOpen}>{children}</ModalBackground>
      {isMounted && request && (
        <ConfirmDialog
          request={request}
          isOpen={isOpen}
          progress={progress}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ConfirmationContext>
  );
}
