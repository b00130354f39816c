export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_COUNT = 4;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const OTP_LENGTH = 6;
export const OTP_LIFETIME_MINUTES = 10;
export const OTP_MAX_ATTEMPTS = 5;

export const MIN_ID_LENGTH = 5;
export const MAX_ID_LENGTH = 20;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_DOCUMENT_NUMBER_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;

export const INVITE_CODE_LENGTH = 8;
