import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../components/overlays/ActionSheet';
import { ChoiceDialog, type ChoiceDialogContent } from '../components/overlays/ChoiceDialog';
import { Dialog } from '../components/overlays/Dialog';
import { useOverlays } from '../components/overlays/OverlayHost';
import { Spinner } from '../components/Spinner';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to null when the dialog is dismissed. */
  askChoice<T>(content: ChoiceDialogContent<T>): Promise<T | null>;
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  showAlert(title: string, message: string): Promise<void>;
  showActionSheet(title: string, actions: SheetAction[]): Promise<void>;
  /** Blocks the screen until `task` settles. */
  showProgress(title: string, task: Promise<unknown>): void;
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation();
  const { showOverlay } = useOverlays();

  return useMemo(() => {
    function askChoice<T>(content: ChoiceDialogContent<T>): Promise<T | null> {
      return showOverlay<T>((close) => <ChoiceDialog {...content} onClose={close} />);
    }
    return {
      askChoice,
      async confirmAction({ confirmLabel, isDestructive, ...content }) {
        const choice = await askChoice({
          ...content,
          choices: [
            { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
          ],
        });
        return choice !== null;
      },
      async showAlert(title, message) {
        await askChoice({ title, message, choices: [], cancelLabel: t('common.ok') });
      },
      async showActionSheet(title, actions) {
        const action = await showOverlay<SheetAction>((close) => (
          <ActionSheet title={title} actions={actions} onClose={close} />
        ));
        action?.onPress();
      },
      showProgress(title, task) {
        void showOverlay(
          (close) => {
            void Promise.allSettled([task]).then(() => close(null));
            return (
              <Dialog title={title}>
                <Spinner />
              </Dialog>
            );
          },
          { isDismissible: false },
        );
      },
    };
  }, [showOverlay, t]);
}
