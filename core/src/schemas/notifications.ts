import * as z from 'zod/mini';
import { DEFAULT_TIME_ZONE, LANGUAGES } from '../dates';
import { DOCUMENT_TYPES } from '../documentTypes';
import { createLineSchema } from './fields';

const MAX_TIME_ZONE_LENGTH = 64;
const MAX_PUSH_TOKEN_LENGTH = 256;

export const LEAD_DAY_OPTIONS: readonly number[] = [90, 60, 30, 15, 7, 1];

export const notificationPrefsSchema = z.object({
  pushEnabled: z.boolean(),
  emailEnabled: z.boolean(),
  leadDays: z.pipe(
    z.array(
      z
        .int('unknown_lead_day')
        .check(z.refine((leadDay) => LEAD_DAY_OPTIONS.includes(leadDay), 'unknown_lead_day')),
    ),
    z.transform((leadDays) => LEAD_DAY_OPTIONS.filter((option) => leadDays.includes(option))),
  ),
  /** An IANA name. The server checks it, because the app ships no time zone database. */
  timeZone: createLineSchema(MAX_TIME_ZONE_LENGTH),
  language: z.enum(LANGUAGES),
});
export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  pushEnabled: true,
  emailEnabled: true,
  leadDays: [30, 15, 7, 1],
  timeZone: DEFAULT_TIME_ZONE,
  language: 'es',
};

export const deviceRegistrationSchema = z.object({
  pushToken: createLineSchema(MAX_PUSH_TOKEN_LENGTH),
  platform: z.enum(['android', 'ios']),
});
export type DeviceRegistration = z.output<typeof deviceRegistrationSchema>;

/** A phone shows each `key` once, whether it came from the server or from its own schedule. */
const noticeBaseSchema = z.object({ id: z.uuid(), key: z.string(), createdAt: z.iso.datetime() });

const noticeSchema = z.union([
  z.extend(noticeBaseSchema, {
    kind: z.literal('reminder'),
    documentId: z.uuid(),
    documentType: z.enum(DOCUMENT_TYPES),
    expiryDate: z.iso.date(),
    /** -1 for the notice sent on the day after expiry. */
    leadDay: z.int(),
  }),
  z.extend(noticeBaseSchema, {
    kind: z.enum(['document_approved', 'document_rejected']),
    documentId: z.uuid(),
    documentType: z.enum(DOCUMENT_TYPES),
    companyName: z.string(),
  }),
  z.extend(noticeBaseSchema, {
    kind: z.enum(['link_approved', 'link_rejected', 'link_removed']),
    documentId: z.null(),
    companyName: z.string(),
  }),
]);
export type Notice = z.output<typeof noticeSchema>;

export const noticeListSchema = z.object({ notices: z.array(noticeSchema) });
