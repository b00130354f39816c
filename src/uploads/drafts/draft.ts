import { formatDate, type DocumentType, type IsoDate, type LicenceCategory } from '@vigenta/core';
import { v4 as createUuid } from 'uuid';
import type { Page, WalletDocument } from '../walletTypes';

/** The form's fields as typed, before validation. */
export interface DraftValues {
  type: DocumentType;
  number: string;
  issueDate: string;
  expiryDate: string;
  categories: LicenceCategory[];
  notes: string;
}

type DraftTarget =
  | { kind: 'add' }
  | { kind: 'renew'; documentId: string }
  | { kind: 'edit'; documentId: string; baseRevision: number };

export interface Draft {
  /** An added or renewed document takes this id. */
  id: string;
  target: DraftTarget;
  values: DraftValues;
  initialValues: DraftValues;
  pages: Page[];
  /** The files that the edited document already had. Only another file starts a card reading. */
  initialFileNames: string[];
  isModified: boolean;
}

const EMPTY_VALUES = { number: '', issueDate: '', expiryDate: '', categories: [], notes: '' };

export function toDateInput(date: IsoDate | null): string {
  return date === null ? '' : formatDate(date, 'es', 'numeric');
}

function createDraft(target: DraftTarget, values: DraftValues, pages: Page[] = []): Draft {
  return {
    id: createUuid(),
    target,
    values,
    initialValues: values,
    pages,
    initialFileNames: pages.map(({ fileName }) => fileName),
    isModified: false,
  };
}

export function createAddDraft(type: DocumentType): Draft {
  return createDraft({ kind: 'add' }, { ...EMPTY_VALUES, type });
}

export function createRenewDraft({ id, type, number, categories }: WalletDocument): Draft {
  return createDraft(
    { kind: 'renew', documentId: id },
    { ...EMPTY_VALUES, type, number, categories },
  );
}

export function createEditDraft(document: WalletDocument): Draft {
  return createDraft(
    { kind: 'edit', documentId: document.id, baseRevision: document.revision },
    {
      type: document.type,
      number: document.number,
      issueDate: toDateInput(document.issueDate),
      expiryDate: toDateInput(document.expiryDate),
      categories: document.categories,
      notes: document.notes ?? '',
    },
    document.pages.map(({ fileName, mime, fileId }) => ({ fileName, mime, fileId })),
  );
}
