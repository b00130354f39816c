import type { ReactElement } from 'react';
import { PageGallery } from '../../components/documents/PageGallery';
import type { ScreenProps } from '../../navigation/routes';
import { RemoteImage } from './RemoteImage';

export function ReviewViewerScreen({ route }: ScreenProps<'ReviewViewer'>): ReactElement {
  const { title, images, initialIndex } = route.params;
  return (
    <PageGallery
      title={title}
      pages={images}
      initialIndex={initialIndex}
      renderPage={(request) => <RemoteImage request={request} resizeMode="contain" isZoomable />}
    />
  );
}
