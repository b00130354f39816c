import type { DeleteScope } from '@vigenta/core';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDriverData } from '../../../hooks/useDriverData';
import { useFeedback } from '../../../hooks/useFeedback';
import type { WalletDocument } from '../../../uploads/walletTypes';

/** Returns a function that confirms a deletion and queues it. */
export function useDeleteDocument(): (document: WalletDocument) => Promise<void> {
  const { t } = useTranslation();
  const { wallet } = useDriverData();
  const { askChoice } = useDialogs();
  const { showSuccess, showError } = useFeedback();

  function askScope(document: WalletDocument): Promise<DeleteScope | null> {
    const isRenewal =
      document.isCurrent &&
      wallet
        .getSnapshot()
        .documents.some(({ id, chainId }) => chainId === document.chainId && id !== document.id);
    if (!isRenewal) {
      return askChoice({
        title: t('delete.title'),
        message: t('delete.message'),
        choices: [{ value: 'version', label: t('actions.delete'), variant: 'danger' }],
      });
    }
    return askChoice({
      title: t('delete.title'),
      message: t('delete.renewalMessage'),
      choices: [
        { value: 'version', label: t('delete.onlyRenewal'), variant: 'danger' },
        { value: 'all', label: t('delete.allVersions'), variant: 'danger' },
      ],
    });
  }

  return async (document) => {
    const scope = await askScope(document);
    if (scope === null) return;
    await wallet
      .deleteDocument(document.id, scope)
      .then(() => showSuccess(t('delete.done')), showError);
  };
}
