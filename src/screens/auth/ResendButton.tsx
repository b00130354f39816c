import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFeedback } from '../../hooks/useFeedback';
import type { OtpChallenge } from '../../navigation/routes';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { useSendOtp } from './useSendOtp';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ challenge }: { challenge: OtpChallenge }): ReactElement {
  const { t } = useTranslation();
  const sendOtp = useSendOtp();
  const { showSuccess, showError } = useFeedback();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (secondsLeft === 0) return undefined;
    const timer = setTimeout(() => setSecondsLeft(secondsLeft - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsLeft]);

  async function resendOtp(): Promise<void> {
    setSecondsLeft(RESEND_DELAY_SECONDS);
    try {
      await sendOtp(challenge);
      showSuccess(t('auth.otp.resent'));
    } catch (error) {
      setSecondsLeft(0);
      showError(error);
    }
  }

  return (
    <Container>
      {secondsLeft > 0 ? (
        <Text variant="caption" color="muted" align="center">
          {t('auth.otp.resendIn', { seconds: secondsLeft })}
        </Text>
      ) : (
        <TextButton label={t('auth.otp.resend')} onPress={resendOtp} />
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
