import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_ICONS } from '../../../components/documents/documentIcons';
import { IconTile } from '../../../components/IconTile';
import { PageTitle } from '../../../components/layout/PageTitle';
import { ListRow } from '../../../components/list/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useListReviewQueueInfiniteQuery } from '../../../store/reviewApi';
import { PagedListScreen } from '../PagedListScreen';

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTimestamp } = useFormatters();
  const query = useListReviewQueueInfiniteQuery();
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  return (
    <PagedListScreen
      query={query}
      items={query.data?.pages.flatMap((page) => page.items)}
      getItemKey={(item) => item.documentId}
      renderItem={({ documentId, driverId, driverName, type, submittedAt }) => (
        <ListRow
          title={driverName}
          subtitle={`${t(`typesShort.${type}`)} · ${formatTimestamp(submittedAt)}`}
          leading={<IconTile icon={DOCUMENT_ICONS[type]} />}
          onPress={() =>
            navigation.navigate('DocumentReview', { driverId, documentId, isFromQueue: true })
          }
        />
      )}
      header={
        <>
          <PageTitle>{t('tabs.Documents')}</PageTitle>
          {totalCount > 0 && <Text color="muted">{t('queue.summary', { count: totalCount })}</Text>}
        </>
      }
      emptyState={
        <EmptyState
          illustration={<IconTile icon="checkmark-done-outline" tone="success" size={64} />}
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      }
    />
  );
}
