import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import { GUTTER } from '../../theme/theme';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PageFrame } from './PageImage';

const MAX_DOT_COUNT = 8;
const MAX_PAGE_WIDTH = 420;

interface PageCarouselProps<T> {
  pages: readonly T[];
  renderPage(page: T): ReactElement;
  onOpenPage(pageIndex: number): void;
}

export function PageCarousel<T>({
  pages,
  renderPage,
  onOpenPage,
}: PageCarouselProps<T>): ReactElement {
  const { t } = useTranslation();
  const { windowWidth } = useLayout();
  const [activeIndex, setActiveIndex] = useState(0);
  return (
    <Column $gap={10}>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        data={pages}
        keyExtractor={(_page, index) => String(index)}
        initialNumToRender={2}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / windowWidth))
        }
        renderItem={({ item, index }) => (
          <Slide
            style={{ width: windowWidth }}
            aria-label={t('pages.enlargeNumbered', { number: index + 1 })}
            onPress={() => onOpenPage(index)}
          >
            <PageFrame $width={Math.min(windowWidth - 2 * GUTTER, MAX_PAGE_WIDTH)}>
              {renderPage(item)}
              <ExpandIcon>
                <Icon name="expand-outline" size={18} color="onDark" />
              </ExpandIcon>
            </PageFrame>
          </Slide>
        )}
      />
      {pages.length > 1 && <PageIndicator pageCount={pages.length} activeIndex={activeIndex} />}
    </Column>
  );
}

function PageIndicator({
  pageCount,
  activeIndex,
}: {
  pageCount: number;
  activeIndex: number;
}): ReactElement {
  const { t } = useTranslation();
  if (pageCount > MAX_DOT_COUNT) {
    return (
      <Text variant="caption" color="muted" align="center">
        {t('common.ratio', { part: activeIndex + 1, total: pageCount })}
      </Text>
    );
  }
  return (
    <Dots $gap={6}>
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} $isActive={index === activeIndex} />
      ))}
    </Dots>
  );
}

const Slide = styled(Touchable)`
  align-items: center;
`;

const ExpandIcon = styled.View`
  position: absolute;
  right: 8px;
  bottom: 8px;
  padding: 9px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Dots = styled(Row)`
  justify-content: center;
`;

const Dot = styled.View<{ $isActive: boolean }>`
  width: ${({ $isActive }) => ($isActive ? 18 : 6)}px;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme, $isActive }) => ($isActive ? theme.colors.primary : theme.colors.controlBorder)};
`;
