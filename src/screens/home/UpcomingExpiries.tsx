import { listUpcomingExpiries } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DaysLeftBadge } from '../../components/Badge';
import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/list/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useStore';
import { useCurrentDocuments } from '../../hooks/useWalletState';

/** Keeps "Needs attention" within reach when many documents expire together. */
const COLLAPSED_ROW_COUNT = 6;

export function UpcomingExpiries(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const documents = listUpcomingExpiries(useCurrentDocuments(), useToday());
  const [maxRowCount, setMaxRowCount] = useState(COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('home.upcoming')}>
      <ListGroup>
        {documents.length === 0 && (
          <ListRow
            title={t('home.noUpcoming')}
            subtitle={t('home.noUpcomingHint')}
            leading={<IconTile icon="checkmark-done-outline" tone="success" />}
          />
        )}
        {documents.slice(0, maxRowCount).map(({ id, type, number, expiryDate }) => (
          <ListRow
            key={id}
            title={type === 'other' ? number : t(`types.${type}`)}
            subtitle={t('expiry.expiresOn', { date: formatDate(expiryDate) })}
            leading={<IconTile icon={DOCUMENT_ICONS[type]} />}
            status={<DaysLeftBadge expiryDate={expiryDate} />}
            onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
          />
        ))}
        {documents.length > maxRowCount && (
          <ListRow
            title={t('home.showAll', { total: documents.length })}
            titleColor="accent"
            trailing={null}
            onPress={() => setMaxRowCount(Infinity)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
