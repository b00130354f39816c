import { MAX_PAGE_COUNT } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { getPageLabel, getPageSide } from '../../../components/documents/getPageLabel';
import { PageFrame, PageImage } from '../../../components/documents/PageImage';
import { Row } from '../../../components/Flex';
import { Icon } from '../../../components/Icon';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { GUTTER } from '../../../theme/theme';
import type { Draft } from '../../../uploads/drafts/draft';
import { CARD_ASPECT_RATIO } from '../../../uploads/intake/imageGeometry';
import { usePageActions } from './usePageActions';

const SLOT_GAP = 10;
const ADD_SLOT_WIDTH = 62;

export function PageSlots({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { addPage, showPageMenu } = usePageActions(draft);
  // Two pages and the add button fill the screen's width.
  const slotWidth = (useLayout().windowWidth - ADD_SLOT_WIDTH) / 2 - GUTTER - SLOT_GAP;
  const { type } = draft.values;
  const pageCount = draft.pages.length;
  const isNextPageExpected = pageCount === 0 || getPageSide(type, pageCount) !== 'page';

  return (
    <HorizontalScroll>
      <Slots $gap={SLOT_GAP}>
        {draft.pages.map((page, index) => (
          <Slot
            key={page.fileName}
            aria-label={t('pages.options', { page: getPageLabel(t, type, index) })}
            onPress={() => showPageMenu(page, index)}
          >
            <PageFrame $width={slotWidth}>
              <PageImage page={page} />
              <RetakeIcon>
                <Icon name="camera-reverse" size={16} color="onDark" />
              </RetakeIcon>
            </PageFrame>
            <Row $gap={4}>
              <Icon name="checkmark-circle" size={16} color="success" />
              <Text variant="label">{getPageLabel(t, type, index)}</Text>
            </Row>
          </Slot>
        ))}
        {pageCount < MAX_PAGE_COUNT && (
          <Slot aria-label={t('pages.add')} onPress={addPage}>
            <EmptyFrame
              style={{
                width: isNextPageExpected ? slotWidth : ADD_SLOT_WIDTH,
                height: slotWidth / CARD_ASPECT_RATIO,
              }}
            >
              <Icon name="add" size={24} color="primary" />
            </EmptyFrame>
            {isNextPageExpected && (
              <Text variant="label" color="muted">
                {getPageLabel(t, type, pageCount)}
              </Text>
            )}
          </Slot>
        )}
      </Slots>
    </HorizontalScroll>
  );
}

const Slots = styled(Row)`
  align-items: flex-start;
`;

const Slot = styled(Touchable)`
  gap: 6px;
`;

const RetakeIcon = styled.View`
  position: absolute;
  right: 5px;
  bottom: 5px;
  padding: 5px;
  border-radius: 14px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const EmptyFrame = styled.View`
  align-items: center;
  justify-content: center;
  border-radius: 10px;
  border: 1.5px dashed ${({ theme }) => theme.colors.switchOff};
`;
