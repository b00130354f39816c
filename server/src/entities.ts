import { OneTimeCodeEntity, SessionEntity, UserEntity } from './modules/accounts/entities';
import {
  CompanyEntity,
  CompanyLinkEntity,
  CompanyMemberEntity,
} from './modules/companies/entities';
import {
  DocumentEntity,
  DocumentReviewEntity,
  DocumentTombstoneEntity,
} from './modules/documents/entities';
import { FileEntity } from './modules/files/entities';
import {
  DeviceRegistrationEntity,
  NoticeEntity,
  NotificationPrefsEntity,
} from './modules/notifications/entities';
import { DriverProfileEntity } from './modules/profiles/entities';
import { ReminderLogEntity, ReminderScheduleEntity } from './modules/reminders/entities';
import { OutgoingMailEntity } from './platform/mail/outbox';
import { RateLimitEntity } from './platform/rateLimiter';

export const ENTITIES = [
  UserEntity,
  SessionEntity,
  OneTimeCodeEntity,
  DriverProfileEntity,
  DocumentEntity,
  DocumentTombstoneEntity,
  FileEntity,
  CompanyEntity,
  CompanyMemberEntity,
  CompanyLinkEntity,
  DocumentReviewEntity,
  NotificationPrefsEntity,
  DeviceRegistrationEntity,
  NoticeEntity,
  ReminderScheduleEntity,
  ReminderLogEntity,
  OutgoingMailEntity,
  RateLimitEntity,
];
