import * as z from 'zod/mini';
import { LANGUAGES } from '../dates';
import { normalizeIdentifier } from '../identifiers';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, OTP_LENGTH } from '../limits';
import { createLineSchema, emailSchema } from './fields';

const MAX_TOKEN_LENGTH = 512;

const newPasswordSchema = z
  .string('required')
  .check(
    z.minLength(MIN_PASSWORD_LENGTH, 'password_length'),
    z.maxLength(MAX_PASSWORD_LENGTH, 'password_length'),
  );

/** `language` selects the language of the mail that carries the code. */
export const otpRequestSchema = z.object({
  email: emailSchema,
  language: z.optional(z.enum(LANGUAGES)),
});
export type OtpRequest = z.output<typeof otpRequestSchema>;

export const signUpRequestSchema = z.extend(otpRequestSchema, { password: newPasswordSchema });
export type SignUpRequest = z.output<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: z
    .string('required')
    .check(z.minLength(1, 'required'), z.maxLength(MAX_PASSWORD_LENGTH, 'password_length')),
});
export type SignInRequest = z.output<typeof signInRequestSchema>;

export const otpVerifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string('required')
    .check(
      z.overwrite(normalizeIdentifier),
      z.regex(new RegExp(`^\\d{${OTP_LENGTH}}$`), 'code_length'),
    ),
  password: z.optional(newPasswordSchema),
});
export type OtpVerifyRequest = z.output<typeof otpVerifyRequestSchema>;

/** The body of both refresh and sign-out. */
export const refreshTokenRequestSchema = z.object({
  refreshToken: createLineSchema(MAX_TOKEN_LENGTH),
});

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  role: z.enum(['driver', 'reviewer']),
});
export type User = z.output<typeof userSchema>;
export type UserRole = User['role'];

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;
