import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageGallery } from '../../components/documents/PageGallery';
import { PageImage } from '../../components/documents/PageImage';
import { AbsoluteFill, CenteredFill } from '../../components/Flex';
import { Text } from '../../components/Text';
import type { PdfFailure } from '../../device/views';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/theme';
import type { Page } from '../../uploads/walletTypes';

export function PageViewerScreen({ route }: ScreenProps<'PageViewer'>): ReactElement {
  const { t } = useTranslation();
  const { type, pages, initialIndex } = route.params;
  return (
    <PageGallery
      title={t(`types.${type}`)}
      pages={pages}
      initialIndex={initialIndex}
      renderPage={(page) => page.mime !== 'application/pdf' && <FullPage page={page} />}
      renderOverlay={(page) =>
        page.mime === 'application/pdf' && <FullPage key={page.fileName} page={page} />
      }
    />
  );
}

function FullPage({ page: { fileName, mime, fileId } }: { page: Page }): ReactElement {
  const { t } = useTranslation();
  const { fileStorage, views } = useServices();
  const [failure, setFailure] = useState<PdfFailure | null>(null);
  const isDownloadPending = useAppSelector((state) =>
    state.wallet.documents.some(({ pages }) =>
      pages.some((page) => page.fileName === fileName && !page.isStored),
    ),
  );

  if (isDownloadPending || failure !== null) {
    return (
      <CenteredFill style={{ padding: GUTTER }}>
        <Text color="onDarkMuted" align="center">
          {failure === null ? t('pages.notDownloaded') : t(`errors.${failure}`)}
        </Text>
      </CenteredFill>
    );
  }
  if (mime !== 'application/pdf')
    return <PageImage page={{ fileName, mime, fileId }} resizeMode="contain" isZoomable />;
  return (
    <AbsoluteFill>
      <views.PdfView
        uri={fileStorage.getUri(fileName)}
        onLoad={() => setFailure(null)}
        onFailure={setFailure}
      />
    </AbsoluteFill>
  );
}
