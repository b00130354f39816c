import styled from 'styled-components/native';

interface FlexProps {
  $gap?: number;
}

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

/** A column that takes the remaining space of its parent. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

export const WrapRow = styled(Row)`
  flex-wrap: wrap;
`;

/** Its children stand at opposite ends, and wrap when they do not fit on one line. */
export const SpaceBetweenRow = styled(WrapRow)`
  justify-content: space-between;
`;

export const AbsoluteFill = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

export const CenteredFill = styled(AbsoluteFill)`
  align-items: center;
  justify-content: center;
`;
