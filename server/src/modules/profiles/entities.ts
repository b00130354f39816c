import type { Profile } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

interface DriverProfileRow extends Profile {
  userId: string;
  /** `fullName` after `normalizeSearchText`. */
  searchName: string;
  updatedAt: Date;
}

export const DriverProfileEntity = new EntitySchema<DriverProfileRow>({
  name: 'DriverProfile',
  tableName: 'driver_profiles',
  columns: {
    userId: { ...defineForeignKey('User', 'CASCADE'), primary: true },
    fullName: { type: 'text' },
    searchName: { type: 'text' },
    nationalId: { type: 'text' },
    birthDate: { type: 'date' },
    taxId: { type: 'text' },
    taxAddress: { type: 'text' },
    phone: { type: 'text' },
    contactEmail: { type: 'text' },
    employment: { type: 'text' },
    updatedAt: { type: 'timestamptz' },
  },
});
