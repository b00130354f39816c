import type { DocumentFields, DocumentType } from '@vigenta/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ListGroup } from '../list/ListGroup';
import { ValueRow } from '../list/ValueRow';

export function getNumberLabel(t: TFunction, type: DocumentType): string {
  return t(type === 'medical' || type === 'other' ? 'fields.reference' : 'fields.number');
}

export function DocumentFieldList({ document }: { document: DocumentFields }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { type, number, issueDate, expiryDate, categories, notes } = document;
  return (
    <ListGroup>
      <ValueRow label={getNumberLabel(t, type)} value={number} />
      {issueDate !== null && (
        <ValueRow label={t('fields.issueDate')} value={formatDate(issueDate)} />
      )}
      {expiryDate !== null && (
        <ValueRow label={t('fields.expiryDate')} value={formatDate(expiryDate)} />
      )}
      {categories.length > 0 && (
        <ValueRow label={t('fields.categories')} value={categories.join(', ')} />
      )}
      {notes !== null && <ValueRow label={t('fields.notes')} value={notes} />}
    </ListGroup>
  );
}
