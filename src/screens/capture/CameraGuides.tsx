import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Rect, Size } from '../../device/images';
import type { ColorName } from '../../theme/colors';
import { CARD_ASPECT_RATIO, getGuideRect } from '../../uploads/intake/imageGeometry';

const FACE_ASPECT_RATIO = 0.76;

export function DocumentGuide({
  frame,
  aspectRatio,
}: {
  frame: Size;
  aspectRatio: number;
}): ReactElement {
  return (
    <GuideMask
      frame={frame}
      color="onDark"
      cutoutPath={getRoundedRectPath(getGuideRect(frame, aspectRatio), 18, 18)}
    />
  );
}

/** An oval for the face, and a card outline below it for the ID. */
export function SelfieGuide({ frame, hasFace }: { frame: Size; hasFace: boolean }): ReactElement {
  const faceHeight = frame.height * 0.56;
  const faceWidth = faceHeight * FACE_ASPECT_RATIO;
  const cardHeight = frame.height * 0.27;
  const cardWidth = cardHeight * CARD_ASPECT_RATIO;
  const face = {
    x: (frame.width - faceWidth) / 2,
    y: frame.height * 0.08,
    width: faceWidth,
    height: faceHeight,
  };
  const card = {
    x: (frame.width - cardWidth) / 2,
    y: frame.height * 0.68,
    width: cardWidth,
    height: cardHeight,
  };
  return (
    <GuideMask
      frame={frame}
      color={hasFace ? 'gaugeGreen' : 'onDark'}
      cutoutPath={
        getRoundedRectPath(face, faceWidth / 2, faceHeight / 2) + getRoundedRectPath(card, 10, 10)
      }
    />
  );
}

function GuideMask({
  frame,
  cutoutPath,
  color,
}: {
  frame: Size;
  cutoutPath: string;
  color: ColorName;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={frame.width} height={frame.height}>
      <Path
        d={`M0 0H${frame.width}V${frame.height}H0Z${cutoutPath}`}
        fill={colors.scrim}
        fillRule="evenodd"
      />
      <Path d={cutoutPath} fill="none" stroke={colors[color]} strokeWidth={3} />
    </Svg>
  );
}

function getRoundedRectPath(
  { x, y, width, height }: Rect,
  radiusX: number,
  radiusY: number,
): string {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return [
    `M${x + radiusX} ${y}`,
    `H${right - radiusX} ${arc} ${right} ${y + radiusY}`,
    `V${bottom - radiusY} ${arc} ${right - radiusX} ${bottom}`,
    `H${x + radiusX} ${arc} ${x} ${bottom - radiusY}`,
    `V${y + radiusY} ${arc} ${x + radiusX} ${y}Z`,
  ].join(' ');
}
