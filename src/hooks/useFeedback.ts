import { useMemo } from 'react';
import { useToasts } from '../components/overlays/ToastHost';
import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

interface Feedback {
  showSuccess(message: string): void;
  showError(error: unknown): void;
}

/** Reports the result of an action with a toast and a haptic. */
export function useFeedback(): Feedback {
  const { haptics } = useServices();
  const { showToast } = useToasts();
  const { formatError } = useFormatters();
  return useMemo(
    () => ({
      showSuccess(message) {
        haptics.triggerFeedback('success');
        void showToast({ kind: 'success', title: message });
      },
      showError(error) {
        haptics.triggerFeedback('error');
        void showToast({ kind: 'error', title: formatError(error) });
      },
    }),
    [haptics, showToast, formatError],
  );
}
