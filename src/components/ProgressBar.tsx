import type { ReactElement } from 'react';
import styled from 'styled-components/native';

export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Fill style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  overflow: hidden;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Fill = styled.View`
  height: 100%;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
