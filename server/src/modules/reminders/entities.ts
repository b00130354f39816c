import type { IsoDate } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

/** One row for each current document, so that the job reads only the documents that are due. */
interface ReminderScheduleRow {
  documentId: string;
  /** When the job next evaluates the document. Null when no reminder remains. */
  checkAt: Date | null;
}

export const ReminderScheduleEntity = new EntitySchema<ReminderScheduleRow>({
  name: 'ReminderSchedule',
  tableName: 'reminder_schedules',
  columns: {
    documentId: { ...defineForeignKey('Document', 'CASCADE'), primary: true },
    checkAt: { type: 'timestamptz', nullable: true },
  },
  indices: [{ columns: ['checkAt'] }],
});

export interface ReminderId {
  documentId: string;
  expiryDate: IsoDate;
  leadDay: number;
}

interface ReminderLogRow extends ReminderId {
  sentAt: Date;
  /** `sent` awaits an acknowledgement or the backup mail; `unconfirmed` got neither. */
  status: 'sent' | 'acknowledged' | 'mailed' | 'unconfirmed';
}

export const ReminderLogEntity = new EntitySchema<ReminderLogRow>({
  name: 'ReminderLog',
  tableName: 'reminder_logs',
  columns: {
    documentId: { ...defineForeignKey('Document', 'CASCADE'), primary: true },
    expiryDate: { type: 'date', primary: true },
    leadDay: { type: 'integer', primary: true },
    sentAt: { type: 'timestamptz' },
    status: { type: 'text' },
  },
  indices: [{ columns: ['sentAt'], where: "status = 'sent'" }],
});
