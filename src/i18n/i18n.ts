import {
  DOCUMENT_TYPE_NAMES,
  INVITE_CODE_LENGTH,
  MAX_FILE_BYTES,
  MAX_ID_LENGTH,
  MAX_PAGE_COUNT,
  MAX_PASSWORD_LENGTH,
  MIN_ID_LENGTH,
  MIN_PASSWORD_LENGTH,
  OTP_LENGTH,
  OTP_LIFETIME_MINUTES,
} from '@vigenta/core';
import { createInstance } from 'i18next';
import en from './en.json';
import es from './es.json';

const english = { ...en, types: DOCUMENT_TYPE_NAMES.en };
const spanish: typeof english = { ...es, types: DOCUMENT_TYPE_NAMES.es };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  lng: 'es',
  initAsync: false,
  interpolation: {
    // React Native renders strings as text, never as markup.
    escapeValue: false,
    defaultVariables: {
      inviteCodeLength: INVITE_CODE_LENGTH,
      maxFileMegabytes: MAX_FILE_BYTES / 1024 / 1024,
      maxIdLength: MAX_ID_LENGTH,
      maxPageCount: MAX_PAGE_COUNT,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      minIdLength: MIN_ID_LENGTH,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      otpLength: OTP_LENGTH,
      otpLifetimeMinutes: OTP_LIFETIME_MINUTES,
    },
  },
});
