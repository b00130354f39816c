import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { DocumentFieldList } from '../../../components/documents/DocumentFieldList';
import { DocumentHistory } from '../../../components/documents/DocumentHistory';
import { PageCarousel } from '../../../components/documents/PageCarousel';
import { PageImage } from '../../../components/documents/PageImage';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { SkeletonList } from '../../../components/states/SkeletonList';
import { useDriverData } from '../../../hooks/useDriverData';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useRefreshWallet } from '../../../hooks/useRefreshWallet';
import { useAppSelector } from '../../../hooks/useStore';
import { useWalletDocument } from '../../../hooks/useWalletState';
import type { ScreenProps } from '../../../navigation/routes';
import { useDocumentActions } from '../useDocumentActions';
import { StatusCard } from './StatusCard';
import { SyncPanel } from './SyncPanel';
import { useDeleteDocument } from './useDeleteDocument';

export function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { editDocument, renewDocument } = useDocumentActions();
  const deleteDocument = useDeleteDocument();
  const refreshWallet = useRefreshWallet();
  const isFocused = useIsFocused();
  const allDocuments = useAppSelector((state) => state.wallet.documents);
  const liveDocument = useWalletDocument(route.params.documentId);
  const document = useLastDefined(liveDocument);
  const isDeleted = document !== undefined && liveDocument === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  if (document === undefined) return <UnknownDocumentScreen />;

  const { type, pages } = document;
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="create-outline"
        grow={1}
        label={t('actions.edit')}
        onPress={() => editDocument(document)}
      />
      <Button
        icon="refresh"
        grow={6}
        label={t('actions.renew')}
        onPress={() => renewDocument(document)}
      />
    </ButtonRow>
  );
  return (
    <Screen
      title={t(`types.${type}`)}
      headerAction={
        <IconButton
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={() => deleteDocument(document)}
        />
      }
      footer={document.isCurrent && footer}
      onRefresh={refreshWallet}
    >
      <PageCarousel
        key={document.id}
        pages={pages}
        renderPage={(page) => <PageImage page={page} resizeMode="contain" />}
        onOpenPage={(initialIndex) =>
          navigation.navigate('PageViewer', { type, pages, initialIndex })
        }
      />
      {document.isCurrent && document.reviewStatus === 'rejected' && (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses-outline"
          title={t('detail.rejected')}
          message={document.reviewReason ?? ''}
          actions={[{ label: t('actions.retake'), onPress: () => editDocument(document) }]}
        />
      )}
      <StatusCard document={document} />
      <SyncPanel document={document} />
      <DocumentFieldList document={document} />
      <DocumentHistory
        document={document}
        allDocuments={allDocuments}
        onOpenVersion={(documentId) => navigation.push('DocumentDetail', { documentId })}
      />
    </Screen>
  );
}

/** A notification can name a document that this phone has not fetched yet, or that no longer exists. */
function UnknownDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { wallet } = useDriverData();
  const [isSyncing, setIsSyncing] = useState(true);
  useEffect(() => {
    void wallet.syncNow().then(() => setIsSyncing(false));
  }, [wallet]);
  return (
    <Screen title={t('detail.title')}>
      {isSyncing ? <SkeletonList /> : <NotFoundState message={t('detail.notFound')} />}
    </Screen>
  );
}
