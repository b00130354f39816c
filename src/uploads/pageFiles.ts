import type { FileMimeType } from '@vigenta/core';
import { v4 as createUuid } from 'uuid';

const EXTENSION_BY_MIME: Record<FileMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** Every account on the phone shares one directory, so each name starts with its owner's id. */
export function formatPageFileName(accountId: string, pageId: string, mime: FileMimeType): string {
  return `${accountId}_${pageId}.${EXTENSION_BY_MIME[mime]}`;
}

export function createPageFileName(accountId: string, mime: FileMimeType): string {
  return formatPageFileName(accountId, createUuid(), mime);
}

export function isAccountFile(accountId: string, fileName: string): boolean {
  return fileName.startsWith(`${accountId}_`);
}
