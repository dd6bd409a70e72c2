import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastControls {
  showToast: (message: string, action?: ToastContent['action']) => void;
  hideToast: () => void;
}

// Two contexts, so that showing a toast does not render the components that only request one.
export const ToastControlsContext = createContext<ToastControls | null>(null);
export const ToastContentContext = createContext<ToastContent | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastControlsContext');
}
