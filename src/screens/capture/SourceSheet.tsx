import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import type { Tone } from '../../theme/colors';

const SOURCES = [
  { source: 'camera', icon: 'camera', tone: 'accent' },
  { source: 'library', icon: 'images', tone: 'success' },
  { source: 'file', icon: 'document-attach', tone: 'warning' },
] as const;

const TIPS = [
  { name: 'light', icon: 'sunny-outline' },
  { name: 'corners', icon: 'scan-outline' },
  { name: 'sharpness', icon: 'eye-outline' },
] as const;

export type PageSource = (typeof SOURCES)[number]['source'];

export function SourceSheet({
  title,
  onClose,
}: {
  title: string;
  onClose(source: PageSource | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <Tiles>
        {SOURCES.map(({ source, icon, tone }) => (
          <Tile
            key={source}
            $tone={tone}
            $isFullWidth={isLargeText}
            onPress={() => onClose(source)}
          >
            <Icon name={icon} size={32} color={tone} />
            <Text variant="action" align="center">
              {t(`capture.sources.${source}`)}
            </Text>
          </Tile>
        ))}
      </Tiles>
      <Tips>
        {TIPS.map(({ name, icon }) => (
          <Row key={name} $gap={8}>
            <Icon name={icon} size={16} color="muted" />
            <Text variant="caption">{t(`capture.tips.${name}`)}</Text>
          </Row>
        ))}
      </Tips>
    </Sheet>
  );
}

const Tiles = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 10px;
`;

const Tile = styled(Touchable)<{ $tone: Tone; $isFullWidth: boolean }>`
  flex-direction: ${({ $isFullWidth }) => ($isFullWidth ? 'row' : 'column')};
  flex-basis: ${({ $isFullWidth }) => ($isFullWidth ? 100 : 25)}%;
  flex-grow: 1;
  align-items: center;
  gap: 10px;
  padding: ${({ $isFullWidth }) => ($isFullWidth ? '14px 16px' : '26px 4px')};
  border-radius: 20px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

const Tips = styled.View`
  gap: 7px;
  padding: 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.background};
`;
