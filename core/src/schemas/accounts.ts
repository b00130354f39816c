import * as v from 'valibot';
import { LANGUAGES } from '../dates';
import { normalizeIdentifier } from '../identifiers';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, OTP_LENGTH } from '../limits';
import { createLineSchema, emailSchema, idSchema } from './fields';

const MAX_TOKEN_LENGTH = 512;

const newPasswordSchema = v.pipe(
  v.string('required'),
  v.minLength(MIN_PASSWORD_LENGTH, 'password_length'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'password_length'),
);

/** `language` selects the language of the mail that carries the code. */
export const otpRequestSchema = v.object({
  email: emailSchema,
  language: v.optional(v.picklist(LANGUAGES)),
});
export type OtpRequest = v.InferOutput<typeof otpRequestSchema>;

export const signUpRequestSchema = v.object({
  ...otpRequestSchema.entries,
  password: newPasswordSchema,
});
export type SignUpRequest = v.InferOutput<typeof signUpRequestSchema>;

export const signInRequestSchema = v.object({
  email: emailSchema,
  password: v.pipe(
    v.string('required'),
    v.nonEmpty('required'),
    v.maxLength(MAX_PASSWORD_LENGTH, 'password_length'),
  ),
});
export type SignInRequest = v.InferOutput<typeof signInRequestSchema>;

export const otpVerifyRequestSchema = v.object({
  email: emailSchema,
  code: v.pipe(
    v.string('required'),
    v.transform(normalizeIdentifier),
    v.digits('code_length'),
    v.length(OTP_LENGTH, 'code_length'),
  ),
  password: v.optional(newPasswordSchema),
});
export type OtpVerifyRequest = v.InferOutput<typeof otpVerifyRequestSchema>;

/** The body of both refresh and sign-out. */
export const refreshTokenRequestSchema = v.object({
  refreshToken: createLineSchema(MAX_TOKEN_LENGTH),
});

const userSchema = v.object({
  id: idSchema,
  email: v.string(),
  role: v.picklist(['driver', 'reviewer']),
});
export type User = v.InferOutput<typeof userSchema>;
export type UserRole = User['role'];

export const sessionSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
  user: userSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;
