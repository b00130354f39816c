import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageRequest } from '../../api/backend';
import { FillImage } from '../../components/FillImage';
import { CenteredFill } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { useGetImageDataUriQuery } from '../../store/reviewApi';

interface RemoteImageProps {
  request: ImageRequest;
  resizeMode: 'cover' | 'contain';
  isZoomable?: boolean;
}

/** Fills its parent with a driver's image, which is held only in memory. */
export function RemoteImage({ request, ...imageProps }: RemoteImageProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: dataUri, isError } = useGetImageDataUriQuery(request);
  if (dataUri !== undefined) {
    return <FillImage uri={dataUri} {...imageProps} />;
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
