import { getRenewalAdvice } from '@vigenta/core';
import type { ReactElement } from 'react';
import { PaddedCard } from '../../../components/Card';
import { WalletBadge } from '../../../components/documents/WalletBadge';
import { SpaceBetweenRow } from '../../../components/Flex';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLanguage, useToday } from '../../../hooks/useStore';
import type { WalletDocument } from '../../../uploads/walletTypes';

export function StatusCard({ document }: { document: WalletDocument }): ReactElement {
  const { formatExpiry } = useFormatters();
  const today = useToday();
  const language = useLanguage();
  const { type, expiryDate, isCurrent } = document;
  const advice =
    isCurrent && expiryDate !== null ? getRenewalAdvice(type, expiryDate, today, language) : null;
  return (
    <PaddedCard $gap={6}>
      <SpaceBetweenRow $gap={6}>
        <Text variant="title">{formatExpiry(expiryDate)}</Text>
        <WalletBadge document={document} />
      </SpaceBetweenRow>
      {advice !== null && <Text color="muted">{advice}</Text>}
    </PaddedCard>
  );
}
