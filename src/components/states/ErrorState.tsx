import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { EmptyState } from './EmptyState';

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconTile icon="cloud-offline-outline" tone="warning" size={64} />}
      title={t('common.loadFailed')}
      message={message}
      action={
        <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      }
    />
  );
}
