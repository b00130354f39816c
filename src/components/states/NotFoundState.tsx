import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../IconTile';
import { EmptyState } from './EmptyState';

export function NotFoundState({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon="file-tray-outline" size={64} />}
      title={t('common.notFound')}
      message={message}
    />
  );
}
