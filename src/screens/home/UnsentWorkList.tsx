import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { UploadProgress } from '../documents/UploadProgress';

/** Unfinished drafts, and saved documents that are not on the server yet. */
export function UnsentWorkList(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useAppSelector((state) => state.wallet.drafts).filter((draft) => draft.isModified);
  const documents = useAppSelector((state) => state.wallet.documents);
  if (drafts.length === 0 && documents.every(({ sync }) => sync.status === 'synced')) return null;
  return (
    <ListGroup>
      {drafts.map(({ id, values }) => (
        <ListRow
          key={`draft:${id}`}
          title={t(`types.${values.type}`)}
          subtitle={t('home.draft')}
          leading={<IconTile icon="create-outline" tone="warning" />}
          onPress={() => navigation.navigate('DocumentForm', { draftId: id })}
        />
      ))}
      {documents.map(
        ({ id, type, sync }) =>
          sync.status !== 'synced' && (
            <ListRow
              key={id}
              title={t(`types.${type}`)}
              subtitle={
                sync.status === 'uploading' ? (
                  <UploadProgress pageProgress={sync.pageProgress} />
                ) : (
                  t(`sync.${sync.status}`)
                )
              }
              leading={
                sync.status === 'failed' ? (
                  <IconTile icon="warning-outline" tone="warning" />
                ) : (
                  <IconTile icon="cloud-upload-outline" />
                )
              }
              onPress={() => navigation.navigate('DocumentDetail', { documentId: id })}
            />
          ),
      )}
    </ListGroup>
  );
}
