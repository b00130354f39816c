import type { DocumentSuggestion } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FlexColumn, Row } from '../../../components/Flex';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import type { Page } from '../../../uploads/walletTypes';
import { PhotoExcerpt } from './PhotoExcerpt';

export function SuggestionSummary({
  suggestion,
  pages,
}: {
  suggestion: DocumentSuggestion;
  pages: Page[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isNarrow, isLargeText } = useLayout();
  const { fields, expirySource } = suggestion;
  const sourcePage = expirySource && pages[expirySource.pageIndex];

  const excerpt = sourcePage && (
    <PhotoExcerpt
      fileName={sourcePage.fileName}
      box={expirySource.box}
      rotationDegrees={expirySource.rotationDegrees}
    />
  );
  const values = (
    <>
      <Text variant="row">
        {fields.expiryDate
          ? formatDate(fields.expiryDate, isNarrow ? 'short' : 'long')
          : t('reading.noExpiry')}
      </Text>
      <Text variant="caption" color="muted">
        {[fields.number, fields.categories?.join(', ')].filter(Boolean).join(' · ')}
      </Text>
      {fields.issueDate !== undefined && (
        <Text variant="caption" color="muted">
          {t('reading.issued', { date: formatDate(fields.issueDate) })}
        </Text>
      )}
    </>
  );
  if (isLargeText)
    return (
      <Column $gap={4}>
        {excerpt}
        {values}
      </Column>
    );
  return (
    <Row $gap={12}>
      {excerpt}
      <FlexColumn>{values}</FlexColumn>
    </Row>
  );
}
