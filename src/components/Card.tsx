import styled from 'styled-components/native';

export const Card = styled.View`
  overflow: hidden;
  border-radius: 16px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.card};
`;

export const PaddedCard = styled(Card)<{ $gap?: number }>`
  gap: ${({ $gap = 12 }) => $gap}px;
  padding: 16px;
`;
