import type { DocumentFields, ReviewDecision } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

export interface DocumentRow extends DocumentFields {
  id: string;
  driverId: string;
  chainId: string;
  version: number;
  isCurrent: boolean;
  revision: number;
  expirySetAt: Date;
  /** When the reviewed content last changed. It orders the review queue. */
  submittedAt: Date;
  createdAt: Date;
  updatedAt: Date;
}

export const DocumentEntity = new EntitySchema<DocumentRow>({
  name: 'Document',
  tableName: 'documents',
  columns: {
    id: { type: 'uuid', primary: true },
    driverId: defineForeignKey('User', 'CASCADE'),
    chainId: { type: 'uuid' },
    version: { type: 'integer' },
    isCurrent: { type: 'boolean' },
    revision: { type: 'integer' },
    type: { type: 'text' },
    number: { type: 'text' },
    issueDate: { type: 'date', nullable: true },
    expiryDate: { type: 'date', nullable: true },
    categories: { type: 'text', array: true },
    notes: { type: 'text', nullable: true },
    expirySetAt: { type: 'timestamptz' },
    submittedAt: { type: 'timestamptz' },
    createdAt: { type: 'timestamptz' },
    updatedAt: { type: 'timestamptz' },
  },
  indices: [{ columns: ['driverId'] }, { columns: ['chainId'], unique: true, where: 'is_current' }],
});

/** The id of a deleted document, kept so that a delayed or repeated add cannot recreate it. */
export const DocumentTombstoneEntity = new EntitySchema<{ driverId: string; documentId: string }>({
  name: 'DocumentTombstone',
  tableName: 'document_tombstones',
  columns: {
    driverId: { ...defineForeignKey('User', 'CASCADE'), primary: true },
    documentId: { type: 'uuid', primary: true },
  },
});

interface DocumentReviewRow {
  id: string;
  documentId: string;
  companyId: string;
  reviewerId: string | null;
  decision: ReviewDecision;
  reason: string | null;
  /** False once the driver edits the reviewed content, or the company decides again. */
  isEffective: boolean;
  decidedAt: Date;
}

export const DocumentReviewEntity = new EntitySchema<DocumentReviewRow>({
  name: 'DocumentReview',
  tableName: 'document_reviews',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    documentId: defineForeignKey('Document', 'CASCADE'),
    companyId: defineForeignKey('Company', 'CASCADE'),
    reviewerId: defineForeignKey('User', 'SET NULL'),
    decision: { type: 'text' },
    reason: { type: 'text', nullable: true },
    isEffective: { type: 'boolean' },
    decidedAt: { type: 'timestamptz' },
  },
  indices: [
    { columns: ['documentId'] },
    { columns: ['reviewerId'] },
    { columns: ['companyId', 'documentId'], unique: true, where: 'is_effective' },
  ],
});
