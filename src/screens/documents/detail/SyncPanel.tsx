import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, type BannerAction } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { PaddedCard } from '../../../components/Card';
import { getPageLabel } from '../../../components/documents/getPageLabel';
import { Column, Row, SpaceBetweenRow } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDriverData } from '../../../hooks/useDriverData';
import { useFeedback } from '../../../hooks/useFeedback';
import { isConflict } from '../../../uploads/wallet/syncFailures';
import type { SyncFailure, WalletDocument } from '../../../uploads/walletTypes';
import { useDocumentActions } from '../useDocumentActions';

/** A document's upload progress page by page, or its failure with the actions that fix it. */
export function SyncPanel({ document }: { document: WalletDocument }): ReactElement | null {
  const { t } = useTranslation();
  const { wallet } = useDriverData();
  const { sync, type } = document;
  if (sync.status === 'synced') return null;
  if (sync.status === 'failed') return <FailureBanner document={document} failure={sync.failure} />;
  return (
    <PaddedCard $gap={10}>
      <Row $gap={8}>
        <Icon name="cloud-upload-outline" color="accent" />
        <Text variant="row">{t(`sync.${sync.status}`)}</Text>
      </Row>
      <Text variant="caption" color="muted">
        {t('sync.storedOnPhone')}
      </Text>
      {sync.pageProgress.map((fraction, index) => (
        <Column key={index} $gap={4}>
          <SpaceBetweenRow>
            <Text variant="label">{getPageLabel(t, type, index)}</Text>
            <Text variant="caption" color="muted">
              {t('sync.percent', { percent: Math.round(fraction * 100) })}
            </Text>
          </SpaceBetweenRow>
          <ProgressBar label={getPageLabel(t, type, index)} fraction={fraction} />
        </Column>
      ))}
      {sync.status === 'waiting' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('sync.retry')}
          onPress={wallet.syncNow}
        />
      )}
    </PaddedCard>
  );
}

function FailureBanner({
  document,
  failure,
}: {
  document: WalletDocument;
  failure: SyncFailure;
}): ReactElement {
  const { t } = useTranslation();
  const { wallet } = useDriverData();
  const { confirmAction } = useDialogs();
  const { showError } = useFeedback();
  const { editDocument } = useDocumentActions();
  const resubmitDocument = (): Promise<void> =>
    wallet.resubmitDocument(document.id).catch(showError);

  async function discardChanges(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('sync.discardMessage'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await wallet.discardChanges(document.id).catch(showError);
  }

  const actions: BannerAction[] = isConflict(failure)
    ? [
        { label: t('sync.keepMine'), onPress: resubmitDocument },
        { label: t('sync.keepTheirs'), onPress: discardChanges },
      ]
    : [
        { label: t('sync.fix'), onPress: () => editDocument(document) },
        { label: t('sync.retry'), onPress: resubmitDocument },
        { label: t('discard.confirm'), onPress: discardChanges },
      ];
  const title =
    failure.pageIndex === null
      ? t('sync.failed')
      : t('sync.pageFailed', { page: getPageLabel(t, document.type, failure.pageIndex) });
  return (
    <Banner
      tone="warning"
      icon="warning"
      title={isConflict(failure) ? t('sync.conflict') : title}
      message={t(`errors.${failure.code}`)}
      actions={actions}
    />
  );
}
