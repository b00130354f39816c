import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Flex';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

/** The progress of a whole document: the mean of its pages. */
export function UploadProgress({ pageProgress }: { pageProgress: number[] }): ReactElement {
  const { t } = useTranslation();
  const fraction = pageProgress.reduce(
    (sum, pageFraction) => sum + pageFraction / pageProgress.length,
    0,
  );
  return (
    <Column $gap={4}>
      <Text variant="caption" color="accent">
        {t('sync.uploading')}
      </Text>
      <ProgressBar label={t('sync.uploading')} fraction={fraction} />
    </Column>
  );
}
