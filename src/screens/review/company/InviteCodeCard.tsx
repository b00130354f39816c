import type { Company } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, ButtonRow } from '../../../components/Button';
import { PaddedCard } from '../../../components/Card';
import { maskInviteCode } from '../../../components/form/inputMasks';
import { Text } from '../../../components/Text';
import { useDialogs } from '../../../hooks/useDialogs';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useReplaceInviteCodeMutation } from '../../../store/reviewApi';

export function InviteCodeCard({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { confirmAction } = useDialogs();
  const { showSuccess, showError } = useFeedback();
  const [replaceInviteCode, { isLoading }] = useReplaceInviteCodeMutation();
  const code = maskInviteCode(company.inviteCode);

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invite.replaceTitle'),
      message: t('invite.replaceMessage'),
      confirmLabel: t('invite.replace'),
    });
    if (isConfirmed)
      await replaceInviteCode()
        .unwrap()
        .then(() => showSuccess(t('invite.replaced')), showError);
  }

  return (
    <PaddedCard>
      <CodeBox>
        <Code variant="pageTitle" color="primary" align="center" selectable>
          {code}
        </Code>
      </CodeBox>
      <Text variant="caption" color="muted" align="center">
        {t('invite.hint')}
      </Text>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          grow={1}
          label={t('invite.replace')}
          isLoading={isLoading}
          onPress={confirmReplacement}
        />
        <Button
          isCompact
          icon="share-outline"
          grow={1}
          label={t('invite.share')}
          onPress={() =>
            sharing
              .shareText(t('invite.shareText', { company: company.name, code }))
              .catch(showError)
          }
        />
      </ButtonRow>
    </PaddedCard>
  );
}

const CodeBox = styled.View`
  padding: 16px 8px;
  border-radius: 12px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

const Code = styled(Text)`
  letter-spacing: 3px;
`;
