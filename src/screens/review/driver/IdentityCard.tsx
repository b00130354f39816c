import type { DriverDetail } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ImageRequest } from '../../../api/backend';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Flex';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { RemoteImage } from '../RemoteImage';

export function IdentityCard({
  driver: { profile, link },
}: {
  driver: DriverDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { isLargeText } = useLayout();
  const selfie: ImageRequest = { fileId: link.selfieFileId, variant: 'original' };
  return (
    <Container style={{ flexDirection: isLargeText ? 'column' : 'row' }}>
      <Selfie
        aria-label={t('review.enlargeSelfie')}
        onPress={() =>
          navigation.navigate('ReviewViewer', {
            title: profile.fullName,
            images: [selfie],
            initialIndex: 0,
          })
        }
      >
        <RemoteImage request={selfie} resizeMode="cover" />
      </Selfie>
      <Facts $gap={10}>
        <Badge
          status={link.status}
          label={link.status === 'pending' ? t('review.linkPending') : undefined}
        />
        <Column>
          <Text variant="caption" color="muted">
            {t('review.idNumber')}
          </Text>
          <Text variant="row" selectable>
            {profile.nationalId}
          </Text>
        </Column>
        <Column>
          <Text variant="caption" color="muted">
            {t('profile.birthDate')}
          </Text>
          <Text variant="row">{formatDate(profile.birthDate)}</Text>
        </Column>
      </Facts>
    </Container>
  );
}

const Container = styled(Card)`
  gap: 14px;
  padding: 14px;
`;

const Selfie = styled(Touchable)`
  overflow: hidden;
  width: 114px;
  height: 148px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

const Facts = styled(Column)`
  flex-shrink: 1;
  align-items: flex-start;
`;
