import type { DocumentFile, DocumentRecord } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequest } from '../../../api/backend';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { DocumentFieldList } from '../../../components/documents/DocumentFieldList';
import { DocumentHistory } from '../../../components/documents/DocumentHistory';
import { PageCarousel } from '../../../components/documents/PageCarousel';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/list/ListRow';
import { NotFoundState } from '../../../components/states/NotFoundState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../navigation/routes';
import { useListReviewQueueInfiniteQuery } from '../../../store/reviewApi';
import { DecisionFooter } from '../decisions/DecisionFooter';
import { useDocumentDecision } from '../decisions/useReviewDecision';
import { DriverLoader } from '../DriverLoader';
import { RemoteImage } from '../RemoteImage';
import { ReviewBadge } from './ReviewBadge';

/** The server renders each page of a PDF, because the phone's PDF view would write it to disk. */
function listImageRequests({ id, pdfPageCount }: DocumentFile): ImageRequest[] {
  if (pdfPageCount === null) return [{ fileId: id, variant: 'original' }];
  return Array.from({ length: pdfPageCount }, (_, index) => ({
    fileId: id,
    variant: { pdfPage: index + 1 },
  }));
}

export function DocumentReviewScreen({
  navigation,
  route,
}: ScreenProps<'DocumentReview'>): ReactElement {
  const { t } = useTranslation();
  const { driverId, documentId, isFromQueue = false } = route.params;
  return (
    <DriverLoader driverId={driverId} fallbackTitle={t('detail.title')}>
      {({ profile, documents }) => {
        const document = documents.find(({ id }) => id === documentId);
        if (document === undefined)
          return (
            <Screen title={t('detail.title')}>
              <NotFoundState message={t('review.documentDeleted')} />
            </Screen>
          );
        const title = t(`types.${document.type}`);
        const images = document.files.flatMap(listImageRequests);
        return (
          <Screen
            title={title}
            footer={
              document.isCurrent && (
                <DocumentDecisionFooter document={document} isFromQueue={isFromQueue} />
              )
            }
          >
            <PageCarousel
              pages={images}
              renderPage={(request) => <RemoteImage request={request} resizeMode="contain" />}
              onOpenPage={(initialIndex) =>
                navigation.navigate('ReviewViewer', { title, images, initialIndex })
              }
            />
            <Card>
              <ListRow
                title={profile.fullName}
                subtitle={profile.nationalId}
                leading={<Avatar name={profile.fullName} size={44} isTinted />}
                status={<ReviewBadge document={document} />}
                trailing={null}
                onPress={() => navigation.navigate('DriverReview', { driverId }, { pop: true })}
              />
            </Card>
            <DocumentFieldList document={document} />
            <DocumentHistory
              document={document}
              allDocuments={documents}
              onOpenVersion={(versionId) =>
                navigation.push('DocumentReview', { driverId, documentId: versionId })
              }
            />
          </Screen>
        );
      }}
    </DriverLoader>
  );
}

function DocumentDecisionFooter({
  document,
  isFromQueue,
}: {
  document: DocumentRecord;
  isFromQueue: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: queue } = useListReviewQueueInfiniteQuery(undefined, { skip: !isFromQueue });

  function openNextDocument(): void {
    if (!navigation.isFocused()) return;
    const items = queue?.pages.flatMap((page) => page.items) ?? [];
    const nextItem = items[items.findIndex(({ documentId }) => documentId === document.id) + 1];
    if (nextItem === undefined) navigation.goBack();
    else
      navigation.replace('DocumentReview', {
        driverId: nextItem.driverId,
        documentId: nextItem.documentId,
        isFromQueue,
      });
  }

  const actions = useDocumentDecision(document, isFromQueue ? openNextDocument : undefined);
  return (
    <DecisionFooter
      actions={actions}
      approveLabel={t('review.approve')}
      status={document.reviewStatus}
      requiredImage={document.files.flatMap(listImageRequests)[0]}
    />
  );
}
