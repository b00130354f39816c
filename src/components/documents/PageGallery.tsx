import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import styled from 'styled-components/native';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { FlexColumn, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { DarkScreen } from '../layout/ScreenFrame';
import { Text } from '../Text';

interface PageGalleryProps<T> {
  title: string;
  pages: T[];
  initialIndex: number;
  renderPage(page: T): ReactNode;
  /** Covers the gallery for an active page that handles its own gestures, such as a PDF. */
  renderOverlay?(activePage: T): ReactNode;
}

/** A full-screen viewer that swipes between pages, and zooms by pinch or double tap. */
export function PageGallery<T>({
  title,
  pages,
  initialIndex,
  renderPage,
  renderOverlay,
}: PageGalleryProps<T>): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const { size, onLayout } = useMeasuredSize();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const activePage = pages[activeIndex];

  return (
    <DarkScreen title={title}>
      <Viewport onLayout={onLayout}>
        {size !== null && (
          <Gallery
            ref={galleryRef}
            data={pages}
            initialIndex={initialIndex}
            windowSize={3}
            tapOnEdgeToItem={false}
            onIndexChange={setActiveIndex}
            renderItem={(page, index) => (
              <View
                accessible
                role="img"
                aria-label={t('pages.page', { number: index + 1 })}
                aria-hidden={index !== activeIndex}
                style={size}
              >
                {renderPage(page)}
              </View>
            )}
          />
        )}
        {activePage !== undefined && renderOverlay?.(activePage)}
      </Viewport>
      {pages.length > 1 && (
        <Pager $gap={20}>
          <IconButton
            icon="arrow-back"
            color="onDark"
            fill="onDarkFill"
            label={t('pages.previous')}
            isDisabled={activeIndex === 0}
            onPress={() => galleryRef.current?.setIndex(activeIndex - 1)}
          />
          <Text variant="row" color="onDark">
            {t('common.ratio', { part: activeIndex + 1, total: pages.length })}
          </Text>
          <IconButton
            icon="arrow-forward"
            color="onDark"
            fill="onDarkFill"
            label={t('pages.next')}
            isDisabled={activeIndex === pages.length - 1}
            onPress={() => galleryRef.current?.setIndex(activeIndex + 1)}
          />
        </Pager>
      )}
    </DarkScreen>
  );
}

const Viewport = styled(FlexColumn)`
  overflow: hidden;
`;

const Pager = styled(Row)`
  justify-content: center;
  padding: 16px;
`;
