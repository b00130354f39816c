import type { DocumentRecord, DocumentReview } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../Icon';
import { ListGroup } from '../list/ListGroup';
import { ListRow } from '../list/ListRow';
import { Section } from '../list/Section';

type Version = Pick<
  DocumentRecord,
  'id' | 'chainId' | 'version' | 'isCurrent' | 'createdAt' | 'reviews'
>;

interface DocumentHistoryProps {
  document: Version;
  allDocuments: readonly Version[];
  onOpenVersion(documentId: string): void;
}

/** Lists `document`, the versions before it and the decisions on each, newest first. */
export function DocumentHistory({
  document,
  allDocuments,
  onOpenVersion,
}: DocumentHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const versions = allDocuments
    .filter(({ chainId, version }) => chainId === document.chainId && version <= document.version)
    .sort((first, second) => second.version - first.version);

  return (
    <Section title={t('history.title')}>
      <ListGroup>
        {versions.flatMap(({ id, version, isCurrent, createdAt, reviews }) => [
          ...reviews.map((review, index) => <ReviewRow key={`${id}:${index}`} review={review} />),
          <ListRow
            key={id}
            title={t('history.version', { version })}
            subtitle={t(isCurrent ? 'history.added' : 'history.archived', {
              date: formatTimestamp(createdAt),
            })}
            leading={
              <Icon name={isCurrent ? 'document-outline' : 'archive-outline'} color="muted" />
            }
            onPress={id === document.id ? undefined : () => onOpenVersion(id)}
          />,
        ])}
      </ListGroup>
    </Section>
  );
}

function ReviewRow({ review }: { review: DocumentReview }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const attribution = [formatTimestamp(review.decidedAt), review.reviewerEmail]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      title={t(`history.${review.decision}`, { company: review.companyName })}
      subtitle={review.reason === null ? attribution : `${review.reason}\n${attribution}`}
      leading={
        review.decision === 'approved' ? (
          <Icon name="shield-checkmark" color="success" />
        ) : (
          <Icon name="close-circle" color="danger" />
        )
      }
    />
  );
}
