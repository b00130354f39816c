import { formatPhoneNumber, type Profile } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/useFormatters';
import { ListGroup } from './list/ListGroup';
import { Section } from './list/Section';
import { ValueRow } from './list/ValueRow';

export function ProfileDetails({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <Section title={t('profile.personal')}>
        <ListGroup>
          <ValueRow label={t('profile.nationalId')} value={profile.nationalId} />
          <ValueRow label={t('profile.birthDate')} value={formatDate(profile.birthDate)} />
          <ValueRow label={t('profile.employment')} value={t(`employment.${profile.employment}`)} />
        </ListGroup>
      </Section>
      <Section title={t('profile.tax')}>
        <ListGroup>
          <ValueRow label={t('profile.taxId')} value={profile.taxId} />
          <ValueRow label={t('profile.taxAddress')} value={profile.taxAddress} />
        </ListGroup>
      </Section>
      <Section title={t('profile.contact')}>
        <ListGroup>
          <ValueRow label={t('profile.phone')} value={formatPhoneNumber(profile.phone)} />
          <ValueRow label={t('profile.contactEmail')} value={profile.contactEmail} />
        </ListGroup>
      </Section>
    </>
  );
}
