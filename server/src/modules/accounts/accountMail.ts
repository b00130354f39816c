import { OTP_LIFETIME_MINUTES, type Language } from '@vigenta/core';
import type { MailContent } from '../../platform/mail/mailTransport';

export type CodePurpose = 'signUp' | 'signIn' | 'passwordReset';

const ENGLISH_PHRASES = {
  codeSubject: 'is your Vigenta code',
  signUp: 'Enter this code in Vigenta to create your account:',
  signIn: 'Enter this code in Vigenta to sign in:',
  passwordReset: 'Enter this code in Vigenta to set a new password for your account:',
  validity: `It works once, for ${OTP_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
  unsolicited: 'If you did not ask for this e-mail, you can ignore it.',
  noAccountSubject: 'You have no Vigenta account yet',
  noAccount:
    'You asked for a code, but this address has no Vigenta account. Create one in the app, or try the address you signed up with.',
};

const PHRASES: Record<Language, typeof ENGLISH_PHRASES> = {
  en: ENGLISH_PHRASES,
  es: {
    codeSubject: 'es tu código de Vigenta',
    signUp: 'Escribe este código en Vigenta para crear tu cuenta:',
    signIn: 'Escribe este código en Vigenta para iniciar sesión:',
    passwordReset: 'Escribe este código en Vigenta para cambiar la contraseña de tu cuenta:',
    validity: `Sirve una sola vez, durante ${OTP_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
    unsolicited: 'Si no has pedido este correo, puedes ignorarlo.',
    noAccountSubject: 'Aún no tienes cuenta en Vigenta',
    noAccount:
      'Has pedido un código, pero esta dirección no tiene cuenta en Vigenta. Crea una en la aplicación o prueba con la dirección con la que te registraste.',
  },
};

export function composeCodeMail(
  code: string,
  purpose: CodePurpose,
  language: Language,
): MailContent {
  const phrases = PHRASES[language];
  return {
    subject: `${code} ${phrases.codeSubject}`,
    text: [phrases[purpose], code, phrases.validity, phrases.unsolicited].join('\n\n'),
  };
}

export function composeNoAccountMail(language: Language): MailContent {
  const phrases = PHRASES[language];
  return {
    subject: phrases.noAccountSubject,
    text: [phrases.noAccount, phrases.unsolicited].join('\n\n'),
  };
}
