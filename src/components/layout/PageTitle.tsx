import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';
import { Text } from '../Text';

export function PageTitle({
  children,
  color,
}: {
  children: string;
  color?: ColorName;
}): ReactElement {
  // At 200% a single word in the page title style is wider than a small phone.
  const { isLargeText } = useLayout();
  return (
    <Text role="heading" variant={isLargeText ? 'title' : 'pageTitle'} color={color}>
      {children}
    </Text>
  );
}
