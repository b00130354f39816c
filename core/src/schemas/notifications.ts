import * as v from 'valibot';
import { DEFAULT_TIME_ZONE, LANGUAGES } from '../dates';
import { DOCUMENT_TYPES } from '../documentTypes';
import {
  createLineSchema,
  idSchema,
  integerSchema,
  isoDateSchema,
  timestampSchema,
} from './fields';

const MAX_TIME_ZONE_LENGTH = 64;
const MAX_PUSH_TOKEN_LENGTH = 256;

export const LEAD_DAY_OPTIONS: readonly number[] = [90, 60, 30, 15, 7, 1];

export const notificationPrefsSchema = v.object({
  pushEnabled: v.boolean(),
  emailEnabled: v.boolean(),
  leadDays: v.pipe(
    v.array(v.picklist(LEAD_DAY_OPTIONS, 'unknown_lead_day')),
    v.transform((leadDays) => LEAD_DAY_OPTIONS.filter((option) => leadDays.includes(option))),
  ),
  /** An IANA name. The server checks it, because the app ships no time zone database. */
  timeZone: createLineSchema(MAX_TIME_ZONE_LENGTH),
  language: v.picklist(LANGUAGES),
});
export type NotificationPrefs = v.InferOutput<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
  pushEnabled: true,
  emailEnabled: true,
  leadDays: [30, 15, 7, 1],
  timeZone: DEFAULT_TIME_ZONE,
  language: 'es',
};

export const deviceRegistrationSchema = v.object({
  pushToken: createLineSchema(MAX_PUSH_TOKEN_LENGTH),
  platform: v.picklist(['android', 'ios']),
});
export type DeviceRegistration = v.InferOutput<typeof deviceRegistrationSchema>;

/** A phone shows each `key` once, whether it came from the server or from its own schedule. */
const noticeBaseSchema = v.object({ id: idSchema, key: v.string(), createdAt: timestampSchema });

const noticeSchema = v.union([
  v.object({
    ...noticeBaseSchema.entries,
    kind: v.literal('reminder'),
    documentId: idSchema,
    documentType: v.picklist(DOCUMENT_TYPES),
    expiryDate: isoDateSchema,
    /** -1 for the notice sent on the day after expiry. */
    leadDay: integerSchema,
  }),
  v.object({
    ...noticeBaseSchema.entries,
    kind: v.picklist(['document_approved', 'document_rejected']),
    documentId: idSchema,
    documentType: v.picklist(DOCUMENT_TYPES),
    companyName: v.string(),
  }),
  v.object({
    ...noticeBaseSchema.entries,
    kind: v.picklist(['link_approved', 'link_rejected', 'link_removed']),
    documentId: v.null(),
    companyName: v.string(),
  }),
]);
export type Notice = v.InferOutput<typeof noticeSchema>;

export const noticeListSchema = v.object({ notices: v.array(noticeSchema) });
