import type { ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { useAppSelector } from '../hooks/useStore';
import { Avatar } from './Avatar';
import { PaddedCard } from './Card';
import { FlexColumn, Row } from './Flex';
import { Text } from './Text';

/** The driver's or company's name, above the address of the signed-in account. */
export function AccountCard({ name, detail }: { name: string; detail?: string }): ReactElement {
  const { isLargeText } = useLayout();
  const email = useAppSelector((state) => state.session.user?.email);
  return (
    <PaddedCard>
      <Row $gap={14}>
        {!isLargeText && <Avatar name={name} size={56} />}
        <FlexColumn $gap={2}>
          <Text variant="header">{name}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {email}
          </Text>
        </FlexColumn>
      </Row>
    </PaddedCard>
  );
}
