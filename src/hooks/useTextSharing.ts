import { useServices } from './useServices';
import { useToast } from './useToast';

interface TextSharing {
  copyText: (text: string, successMessage: string) => void;
  shareText: (text: string) => void;
}

export function useTextSharing(): TextSharing {
  const services = useServices();
  const { showToast } = useToast();
  return {
    copyText: (text, successMessage) => {
      services.copyText(text).then(
        () => showToast(successMessage),
        () => showToast("Couldn't copy, try again"),
      );
    },
    shareText: (text) => {
      services.shareText(text).catch(() => showToast("Couldn't share, try again"));
    },
  };
}
