import { getExpiryStatus, type DocumentRecord } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PageFrame } from '../../../components/documents/PageImage';
import { ListRow } from '../../../components/list/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useStore';
import { useDocumentDecision } from '../decisions/useReviewDecision';
import { ReviewBadge } from '../documents/ReviewBadge';
import { RemoteImage } from '../RemoteImage';

export function DriverDocumentCard({
  document,
  onOpen,
}: {
  document: DocumentRecord;
  onOpen(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatExpiry } = useFormatters();
  const today = useToday();
  const { approveSubject, rejectSubject, isApproving } = useDocumentDecision(document);
  const [frontFile] = document.files;
  const title = t(`types.${document.type}`);
  const isUnreviewed = document.reviewStatus === 'unreviewed';
  // The buttons already say "pending review".
  const hasBadge = !isUnreviewed || getExpiryStatus(document.expiryDate, today) !== 'valid';
  const expiry = formatExpiry(document.expiryDate);

  return (
    <Card>
      <ListRow
        title={title}
        subtitle={
          hasBadge ? expiry : `${expiry} · ${t('pages.count', { count: document.files.length })}`
        }
        leading={
          <PageFrame $width={60}>
            {frontFile && (
              <RemoteImage
                request={{ fileId: frontFile.id, variant: 'thumbnail' }}
                resizeMode="cover"
              />
            )}
          </PageFrame>
        }
        status={hasBadge && <ReviewBadge document={document} />}
        trailing={hasBadge ? null : undefined}
        onPress={onOpen}
      />
      {isUnreviewed && (
        <Actions>
          <Button
            isCompact
            variant="danger"
            icon="close"
            grow={1}
            label={t('review.reject')}
            accessibilityLabel={`${t('review.reject')}: ${title}`}
            onPress={rejectSubject}
          />
          <Button
            isCompact
            variant="success"
            icon="checkmark"
            grow={1}
            label={t('review.approve')}
            accessibilityLabel={`${t('review.approve')}: ${title}`}
            isLoading={isApproving}
            onPress={approveSubject}
          />
        </Actions>
      )}
    </Card>
  );
}

const Actions = styled(ButtonRow)`
  padding: 0 14px 14px;
`;
