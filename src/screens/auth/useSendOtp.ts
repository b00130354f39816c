import { useServices } from '../../hooks/useServices';
import { useLanguage } from '../../hooks/useStore';
import type { OtpChallenge } from '../../navigation/routes';

/** Returns a function that asks the server to mail the code for a challenge. */
export function useSendOtp(): (challenge: OtpChallenge) => Promise<void> {
  const { accounts } = useServices().backend;
  const language = useLanguage();
  return ({ purpose, email, password }) => {
    if (purpose === 'signUp') return accounts.signUp({ email, password, language });
    if (purpose === 'passwordReset') return accounts.requestPasswordReset({ email, language });
    return accounts.requestOtp({ email, language });
  };
}
