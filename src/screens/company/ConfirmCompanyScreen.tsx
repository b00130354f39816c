import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DOCUMENT_ICONS } from '../../components/documents/documentIcons';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/list/Section';
import type { ScreenProps } from '../../navigation/routes';

const SHARED_DATA = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'documents', icon: 'documents-outline' },
  { name: 'selfie', icon: 'camera-outline' },
] as const;

export function ConfirmCompanyScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmCompany'>): ReactElement {
  const { t } = useTranslation();
  const { inviteCode, company } = route.params;
  return (
    <Screen
      title={t('company.confirmTitle')}
      footer={
        <Button
          icon="camera-outline"
          label={t('company.takeSelfie')}
          onPress={() => navigation.navigate('Selfie', { inviteCode })}
        />
      }
    >
      <ScreenIntro
        icon="business-outline"
        title={company.name}
        message={t('company.confirmMessage')}
      />
      <Section title={t('company.requires')}>
        <ListGroup>
          {company.mandatoryTypes.map((type) => (
            <ListRow
              key={type}
              title={t(`types.${type}`)}
              leading={<Icon name={DOCUMENT_ICONS[type]} color="primary" />}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('company.willSee')}>
        <ListGroup>
          {SHARED_DATA.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`company.shared.${name}.title`)}
              subtitle={t(`company.shared.${name}.detail`)}
              leading={<Icon name={icon} color="primary" />}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
