import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../../theme/colors';

const LINE_WIDTHS = [42, 30, 52, 36, 44];

export function CardsIllustration(): ReactElement {
  return (
    <Svg width={176} height={92} viewBox="0 0 176 92">
      <CardShape fill={ILLUSTRATION_COLORS.blueCard} transform="translate(8 21) rotate(-10)" />
      <CardShape fill={ILLUSTRATION_COLORS.pinkCard} transform="translate(62 8) rotate(6)" />
    </Svg>
  );
}

function CardShape({ fill, transform }: { fill: string; transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect width={106} height={67} rx={7} fill={fill} />
      <Rect x={6} y={6} width={17} height={11} rx={2} fill={ILLUSTRATION_COLORS.flag} />
      <Rect x={29} y={9} width={64} height={4} rx={2} fill={ILLUSTRATION_COLORS.heading} />
      <Rect
        x={6}
        y={23}
        width={26}
        height={33}
        rx={2}
        fill={ILLUSTRATION_COLORS.portraitBackground}
      />
      <Circle cx={19} cy={35} r={5.5} fill={ILLUSTRATION_COLORS.portrait} />
      <Path d="M9 54a10 10 0 0 1 20 0z" fill={ILLUSTRATION_COLORS.portrait} />
      {LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={38}
          y={24 + index * 7}
          width={width}
          height={2.6}
          rx={1.3}
          fill={ILLUSTRATION_COLORS.ink}
        />
      ))}
    </G>
  );
}
