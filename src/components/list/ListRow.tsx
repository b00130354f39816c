import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import styled, { css } from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';
import { SpaceBetweenRow } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** About three lines in the width that a status leaves. */
const MAX_TITLE_LENGTH_BESIDE_STATUS = 32;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  /** Decorative. It is omitted when large text needs the width. */
  leading?: ReactNode;
  /** A badge or value beside the text. It moves below the text when both do not fit. */
  status?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  status,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isNarrow, isLargeText } = useLayout();
  // A document number must not break, so it pushes the status down instead of wrapping beside it.
  const canWrapBesideStatus =
    !isNarrow && title.includes(' ') && title.length <= MAX_TITLE_LENGTH_BESIDE_STATUS;
  const content = (
    <>
      {!isLargeText && leading}
      <Body $gap={4}>
        <Labels style={{ flexBasis: canWrapBesideStatus ? '50%' : 'auto' }}>
          <Text variant="row" color={titleColor}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </Labels>
        {status}
      </Body>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  if (onPress === undefined) return <StaticRow>{content}</StaticRow>;
  return (
    <PressableRow {...accessibilityProps} onPress={() => onPress()}>
      {content}
    </PressableRow>
  );
}

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 12px 14px;
`;

const StaticRow = styled.View`
  ${rowStyle}
`;

const PressableRow = styled(Touchable)`
  ${rowStyle}
`;

const Body = styled(SpaceBetweenRow)`
  flex: 1;
`;

const Labels = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
