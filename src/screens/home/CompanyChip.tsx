import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { LinkBadge } from '../../components/Badge';
import { Row, SpaceBetweenRow } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompanyLink } from '../../hooks/useWalletState';

export function CompanyChip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const link = useCompanyLink();
  const hasCompany = link !== undefined && link.status !== 'none';
  const placeholder = link === undefined ? t('tabs.Company') : t('home.noCompany');
  return (
    <Container onPress={() => navigation.navigate('Tabs', { screen: 'Company' })}>
      <SpaceBetweenRow $gap={6}>
        <CompanyName $gap={8}>
          <Icon name="business-outline" size={18} color="onDark" />
          <Text variant="caption" color="onDark">
            {hasCompany ? link.company.name : placeholder}
          </Text>
        </CompanyName>
        {hasCompany && <LinkBadge status={link.status} />}
        {link?.status === 'none' && (
          <Row $gap={4}>
            <Text variant="action" color="onDark">
              {t('home.link')}
            </Text>
            <Icon name="chevron-forward" size={16} color="onDark" />
          </Row>
        )}
      </SpaceBetweenRow>
    </Container>
  );
}

const Container = styled(Touchable)`
  justify-content: center;
  min-height: 54px;
  padding: 10px 0 12px;
`;

const CompanyName = styled(Row)`
  max-width: 100%;
`;
