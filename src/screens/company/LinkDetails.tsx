import type { ExistingCompanyLink } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { LinkBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, PaddedCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/list/ListGroup';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/list/Section';
import { useDialogs } from '../../hooks/useDialogs';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatters } from '../../hooks/useFormatters';
import { useGauge } from '../../hooks/useWalletState';
import { useDeleteCompanyLinkMutation } from '../../store/driverApi';
import { RequirementRow } from '../documents/RequirementRow';
import { InviteCodeForm } from './InviteCodeForm';
import { LinkProgress } from './LinkProgress';

export function LinkDetails({ link }: { link: ExistingCompanyLink }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const timestamp =
    link.status === 'pending' ? link.requestedAt : (link.decidedAt ?? link.requestedAt);
  return (
    <>
      <Card>
        <ListRow
          title={link.company.name}
          subtitle={t(`company.since.${link.status}`, { date: formatTimestamp(timestamp) })}
          leading={<IconTile icon="business-outline" />}
          status={<LinkBadge status={link.status} />}
        />
        <ProgressArea>
          <LinkProgress status={link.status} />
        </ProgressArea>
      </Card>
      {link.status === 'rejected' ? (
        <RejectedLink reason={link.reason ?? ''} />
      ) : (
        <ActiveLink companyName={link.company.name} />
      )}
    </>
  );
}

function ActiveLink({ companyName }: { companyName: string }): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showError } = useFeedback();
  const { requirements } = useGauge();
  const [deleteLink, { isLoading }] = useDeleteCompanyLinkMutation();

  async function unlinkCompany(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('company.unlinkTitle', { company: companyName }),
      message: t('company.unlinkMessage'),
      confirmLabel: t('company.unlinkConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteLink().unwrap().catch(showError);
  }

  return (
    <>
      <Section title={t('company.requires')}>
        <ListGroup>
          {requirements.map((requirement) => (
            <RequirementRow key={requirement.type} requirement={requirement} />
          ))}
        </ListGroup>
      </Section>
      <Banner
        tone="accent"
        icon="lock-closed"
        message={t('company.access', { company: companyName })}
      />
      <Button
        variant="danger"
        label={t('company.unlink')}
        isLoading={isLoading}
        onPress={unlinkCompany}
      />
    </>
  );
}

function RejectedLink({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [deleteLink, { isLoading }] = useDeleteCompanyLinkMutation();
  return (
    <>
      <Banner
        tone="danger"
        icon="chatbubble-ellipses-outline"
        title={t('company.rejectionReason')}
        message={reason}
      />
      <Section title={t('company.applyAgain')}>
        <PaddedCard>
          <InviteCodeForm />
        </PaddedCard>
      </Section>
      <Button
        variant="secondary"
        label={t('company.dismiss')}
        isLoading={isLoading}
        onPress={() => deleteLink().unwrap().catch(showError)}
      />
    </>
  );
}

const ProgressArea = styled.View`
  padding: 0 14px 16px;
`;
