import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps): ReactElement {
  return (
    <Tile $tone={tone} $size={size}>
      <Icon name={icon} size={size / 2} color={tone === 'accent' ? 'primary' : tone} />
    </Tile>
  );
}

const Tile = styled.View<{ $tone: Tone; $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => Math.round($size * 0.28)}px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;
