import { DOCUMENT_TYPES } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { SpaceBetweenRow } from '../../components/Flex';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useGauge } from '../../hooks/useWalletState';
import { useDocumentActions } from './useDocumentActions';

export function ChooseTypeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { requirements } = useGauge();
  const { addDocument } = useDocumentActions();
  return (
    <Screen title={t('documents.add')}>
      <Text role="heading" variant="title">
        {t('documents.chooseType')}
      </Text>
      <Grid>
        {DOCUMENT_TYPES.map((type) => (
          <Cell
            key={type}
            style={{ width: isLargeText ? '100%' : '50%' }}
            onPress={() => addDocument(type)}
          >
            <Tile>
              <Text variant="row">{t(`types.${type}`)}</Text>
              <TileHeader>
                <IconTile icon={DOCUMENT_ICONS[type]} size={40} />
                {requirements.some((requirement) => requirement.type === type) && (
                  <RequiredTag>
                    <Text variant="tab" color="neutral">
                      {t('documents.required')}
                    </Text>
                  </RequiredTag>
                )}
              </TileHeader>
            </Tile>
          </Cell>
        ))}
      </Grid>
    </Screen>
  );
}

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  margin: -6px;
`;

const Cell = styled(Touchable)`
  padding: 6px;
`;

// Reversed, so that a screen reader announces the type before "Required".
const Tile = styled(Card)`
  flex-direction: column-reverse;
  flex-grow: 1;
  justify-content: space-between;
  gap: 14px;
  padding: 14px 12px;
`;

const TileHeader = styled(SpaceBetweenRow)`
  align-items: flex-start;
  row-gap: 6px;
`;

const RequiredTag = styled.View`
  padding: 4px 8px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.neutralTint};
`;
