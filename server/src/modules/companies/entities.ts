import type { Company, ExistingCompanyLink } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

export const CompanyEntity = new EntitySchema<Company>({
  name: 'Company',
  tableName: 'companies',
  columns: {
    id: { type: 'uuid', primary: true },
    name: { type: 'text' },
    taxId: { type: 'text', unique: true },
    inviteCode: { type: 'text', unique: true },
    mandatoryTypes: { type: 'text', array: true },
  },
});

export const CompanyMemberEntity = new EntitySchema<{ userId: string; companyId: string }>({
  name: 'CompanyMember',
  tableName: 'company_members',
  columns: {
    userId: { ...defineForeignKey('User', 'CASCADE'), primary: true },
    companyId: defineForeignKey('Company', 'CASCADE'),
  },
});

/** A driver has one row. A new application overwrites it and increases `revision`. */
export interface CompanyLinkRow {
  driverId: string;
  companyId: string;
  status: ExistingCompanyLink['status'] | 'unlinked';
  revision: number;
  /** Set exactly while the link is pending or approved. */
  selfieFileId: string | null;
  reason: string | null;
  requestedAt: Date;
  decidedAt: Date | null;
  decidedBy: string | null;
}

export const CompanyLinkEntity = new EntitySchema<CompanyLinkRow>({
  name: 'CompanyLink',
  tableName: 'company_links',
  columns: {
    driverId: { ...defineForeignKey('User', 'CASCADE'), primary: true },
    companyId: defineForeignKey('Company', 'CASCADE'),
    status: { type: 'text' },
    revision: { type: 'integer' },
    selfieFileId: defineForeignKey('File', 'SET NULL'),
    reason: { type: 'text', nullable: true },
    requestedAt: { type: 'timestamptz' },
    decidedAt: { type: 'timestamptz', nullable: true },
    decidedBy: defineForeignKey('User', 'SET NULL'),
  },
  indices: [{ columns: ['companyId'] }, { columns: ['selfieFileId'] }, { columns: ['decidedBy'] }],
});
