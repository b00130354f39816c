import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { ImageRequest } from '../../api/backend';
import { CenteredFill } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { useGetImageDataUriQuery } from '../../store/reviewApi';

/** Fills its parent with a driver's image, which is held only in memory. */
export function RemoteImage({
  request,
  resizeMode,
}: {
  request: ImageRequest;
  resizeMode: 'cover' | 'contain';
}): ReactElement {
  const { t } = useTranslation();
  const { currentData: dataUri, isError } = useGetImageDataUriQuery(request);
  if (dataUri !== undefined) {
    return (
      <Image
        source={{ uri: dataUri }}
        resizeMode={resizeMode}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!isError)
    return (
      <CenteredFill>
        <Spinner />
      </CenteredFill>
    );
  return (
    <CenteredFill accessible role="img" aria-label={t('common.loadFailed')}>
      <Icon name="cloud-offline-outline" size={24} color="muted" />
    </CenteredFill>
  );
}
