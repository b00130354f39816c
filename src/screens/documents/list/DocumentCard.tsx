import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { PageFrame, PageImage } from '../../../components/documents/PageImage';
import { WalletBadge } from '../../../components/documents/WalletBadge';
import { ListRow } from '../../../components/list/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDriverData } from '../../../hooks/useDriverData';
import { useFormatters } from '../../../hooks/useFormatters';
import type { WalletDocument } from '../../../uploads/walletTypes';
import { UploadProgress } from '../UploadProgress';
import { useDocumentActions } from '../useDocumentActions';
import { StatusStrip } from './StatusStrip';

export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: WalletDocument;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { wallet } = useDriverData();
  const { formatExpiry } = useFormatters();
  const { sync } = document;
  const openDetail = (): void => navigation.navigate('DocumentDetail', { documentId: document.id });

  return (
    <Card>
      <ListRow
        title={document.number}
        subtitle={formatExpiry(document.expiryDate)}
        leading={
          <PageFrame $width={60}>
            <PageImage page={document.pages[0]} />
          </PageFrame>
        }
        status={<WalletBadge document={document} />}
        trailing={null}
        onPress={openDetail}
      />
      {document.reviewStatus === 'rejected' && <RejectionStrip document={document} />}
      {sync.status === 'waiting' && (
        <StatusStrip
          tone="accent"
          icon="cloud-upload-outline"
          message={t('sync.waiting')}
          actionLabel={t('sync.retry')}
          onPress={wallet.syncNow}
        />
      )}
      {sync.status === 'failed' && (
        <StatusStrip
          tone="warning"
          icon="warning-outline"
          message={t(`errors.${sync.failure.code}`)}
          actionLabel={t('sync.fix')}
          onPress={openDetail}
        />
      )}
      {sync.status === 'uploading' && (
        <Progress>
          <UploadProgress pageProgress={sync.pageProgress} />
        </Progress>
      )}
    </Card>
  );
});

function RejectionStrip({ document }: { document: WalletDocument }): ReactElement {
  const { t } = useTranslation();
  const { editDocument } = useDocumentActions();
  return (
    <StatusStrip
      tone="danger"
      icon="chatbubble-ellipses-outline"
      message={document.reviewReason ?? ''}
      actionLabel={t('actions.retake')}
      onPress={() => editDocument(document)}
    />
  );
}

const Progress = styled.View`
  padding: 7px 14px 9px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;
