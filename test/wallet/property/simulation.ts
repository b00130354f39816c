import type { DeleteScope } from '@vigenta/core';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { StorageFullError } from '../../../src/device/storage';
import type { Page, WalletDocument } from '../../../src/uploads/walletTypes';
import { DriverModel } from './driverModel';
import type { PageChoices, Step } from './schedule';
import type { UnreliablePhone } from './unreliablePhone';

const UPLOAD_EXPIRY_MS = 25 * 3_600_000;

interface LabelledPage {
  page: Page;
  label: string;
}

interface Selection {
  document: WalletDocument;
  pages: LabelledPage[];
}

/** Resolves to false if the phone refused the write, in which case the driver expects no change. */
async function tryWrite(write: Promise<void>) {
  try {
    await write;
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) return false;
    throw error;
  }
}

/** Performs each step on the phone, and records in `model` every write that the phone accepted. */
export class Simulation {
  readonly model = new DriverModel();
  private editForm: Selection | undefined;
  private sequenceNumber = 0;

  constructor(private readonly phone: UnreliablePhone) {}

  async runStep(step: Step) {
    const { phone } = this;
    switch (step.kind) {
      case 'add':
        return this.addDocument(step.pageChoices);
      case 'openEditForm':
        return this.setEditForm(this.selectCurrentDocument(step.selector));
      case 'edit':
        return this.editDocument(step.selector, step.pageChoices);
      case 'renew':
        return this.renewDocument(step.selector, step.pageChoices);
      case 'delete':
        return this.deleteDocument(step.selector, step.scope);
      case 'wait':
        return vi.advanceTimersByTimeAsync(step.durationMs);
      case 'setConnected':
        return phone.network.setConnected(step.isConnected);
      case 'setStorageFull':
        phone.keyValueStorage.isFull = step.isFull;
        return;
      case 'foreground':
        return phone.lifecycle.setForeground(true);
      case 'expireUploads':
        return phone.clock.advanceTime(UPLOAD_EXPIRY_MS);
      case 'expireSession':
        phone.server.accounts.revokeSessions(phone.user.email);
        await vi.advanceTimersByTimeAsync(5_000);
        await phone.wallet.close();
        return this.signInOnline();
      case 'signOutAndIn':
        await phone.signOut();
        return this.signInOnline();
      case 'crash':
        return phone.crashApp(step.remainingWriteCount);
    }
  }

  private signInOnline() {
    this.phone.network.setConnected(true);
    return this.phone.signIn();
  }

  private setEditForm(selection: Selection | undefined) {
    this.editForm = selection;
    this.phone.draftFileNames = selection?.pages.map(({ page }) => page.fileName) ?? [];
  }

  /** The driver can act only on a document that the phone shows. */
  private selectDocument(selector: number, versions = this.model.listVersions()) {
    const selections = versions.flatMap(({ id, pageLabels }): Selection[] => {
      const document = this.phone.listDocuments().find((candidate) => candidate.id === id);
      if (document === undefined) return [];
      return [
        {
          document,
          pages: document.pages.map((page, index) => ({ page, label: pageLabels[index] })),
        },
      ];
    });
    return selections.at(selector % selections.length);
  }

  private selectCurrentDocument(selector: number) {
    const currentVersions = this.model.listVersions().filter(({ isCurrent }) => isCurrent);
    return this.selectDocument(selector, currentVersions);
  }

  private fillForm(id: string, existingPages: LabelledPage[], pageChoices: PageChoices) {
    const chosenPages = pageChoices.map((choice) => {
      if (choice !== 'new' && choice < existingPages.length) return existingPages[choice];
      const label = `page ${++this.sequenceNumber}`;
      return { page: this.phone.createPage(label), label };
    });
    const pages = [...new Set(chosenPages)];
    const number = `NUMBER ${++this.sequenceNumber}`;
    return {
      content: this.phone.createContent({ number, pages: pages.map(({ page }) => page) }),
      version: { id, number, pageLabels: pages.map(({ label }) => label) },
    };
  }

  private async addDocument(pageChoices: PageChoices) {
    const { content, version } = this.fillForm(randomUUID(), [], pageChoices);
    if (await tryWrite(this.phone.wallet.addDocument(version.id, content)))
      this.model.addDocument(version);
  }

  /** Submits the open form, if there is one, however long ago it was opened. */
  private async editDocument(selector: number, pageChoices: PageChoices) {
    const selection = this.editForm ?? this.selectCurrentDocument(selector);
    if (selection === undefined) return;
    const { id, revision } = selection.document;
    const { content, version } = this.fillForm(id, selection.pages, pageChoices);
    if (await tryWrite(this.phone.wallet.editDocument(id, content, revision))) {
      this.model.editDocument(version);
      this.setEditForm(undefined);
    }
  }

  private async renewDocument(selector: number, pageChoices: PageChoices) {
    this.setEditForm(undefined);
    const selection = this.selectCurrentDocument(selector);
    if (selection === undefined) return;
    const replacesId = selection.document.id;
    const { content, version } = this.fillForm(randomUUID(), selection.pages, pageChoices);
    if (await tryWrite(this.phone.wallet.renewDocument(version.id, content, replacesId))) {
      this.model.renewDocument(replacesId, version);
    }
  }

  private async deleteDocument(selector: number, scope: DeleteScope) {
    this.setEditForm(undefined);
    const documentId = this.selectDocument(selector)?.document.id;
    if (documentId === undefined) return;
    if (await tryWrite(this.phone.wallet.deleteDocument(documentId, scope)))
      this.model.deleteDocument(documentId, scope);
  }
}
