import * as v from 'valibot';

/** Every `code` that the API returns, with its HTTP status. */
export const ERROR_STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_credentials: 400,
  invalid_code: 400,
  https_required: 400,
  file_empty: 400,
  file_damaged: 400,
  image_too_large: 400,
  pdf_password_required: 400,
  unauthorized: 401,
  not_found: 404,
  invite_code_not_found: 404,
  files_missing: 409,
  revision_conflict: 409,
  already_renewed: 409,
  already_linked: 409,
  profile_required: 409,
  document_limit_reached: 409,
  storage_limit_reached: 409,
  file_too_large: 413,
  body_too_large: 413,
  file_type_unsupported: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

/** Schemas use these codes as issue messages, so the app can translate them. */
const FIELD_ERROR_CODES = [
  'invalid',
  'required',
  'too_long',
  'invalid_characters',
  'invalid_email',
  'password_length',
  'code_length',
  'id_length',
  'id_check_letter',
  'invalid_phone',
  'invalid_date',
  'birth_date_not_past',
  'issue_date_in_future',
  'expiry_not_after_issue',
  'page_count',
  'invite_code_length',
  'mandatory_types_empty',
  'unknown_time_zone',
  'unknown_lead_day',
] as const;
type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
export type FieldErrors = Record<string, FieldErrorCode>;

export const errorBodySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[]),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.picklist(FIELD_ERROR_CODES))),
  /** With `files_missing`: the uploads to repeat. */
  missingFileIds: v.optional(v.array(v.string())),
});
export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

export function toFieldErrorCode(issueMessage: string | undefined): FieldErrorCode {
  return FIELD_ERROR_CODES.find((code) => code === issueMessage) ?? 'invalid';
}

/** Returns the first error of each top-level field. */
export function getFieldErrors(issues: readonly v.GenericIssue[]): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const { path, input, message } of issues) {
    const fieldName = String(path?.[0].key ?? 'body');
    fieldErrors[fieldName] ??= input === undefined ? 'required' : toFieldErrorCode(message);
  }
  return fieldErrors;
}
