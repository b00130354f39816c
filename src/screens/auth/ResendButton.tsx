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
  // Timers pause while the driver is in the mail app, so the countdown compares timestamps.
  const [nowMs, setNowMs] = useState(Date.now);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const secondsLeft = RESEND_DELAY_SECONDS - Math.round((nowMs - sentAtMs) / 1000);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  async function resendOtp(): Promise<void> {
    setSentAtMs(nowMs);
    try {
      await sendOtp(challenge);
      showSuccess(t('auth.otp.resent'));
    } catch (error) {
      setSentAtMs(0);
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
