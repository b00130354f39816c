import type { ErrorCode } from '@vigenta/core';

type IntakeErrorCode = Extract<
  ErrorCode,
  | 'file_empty'
  | 'file_damaged'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'pdf_password_required'
>;

/** A file that the phone refuses. It shares its codes with the server, so both give the same message. */
export class IntakeError extends Error {
  override readonly name = 'IntakeError';
  readonly code: IntakeErrorCode;

  constructor(code: IntakeErrorCode) {
    super(`File rejected with code ${code}`);
    this.code = code;
  }
}
