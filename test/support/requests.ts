import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { DocumentRecord, Notice } from '@vigenta/core';
import sharp from 'sharp';
import type { TestUser } from './factories';
import { createFileForm } from './httpClient';

type Client = Pick<TestUser, 'request'>;

export function createImage(width = 64, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export async function uploadFile(client: Client, bytes?: Uint8Array): Promise<string> {
  const form = createFileForm(bytes ?? (await createImage().jpeg().toBuffer()));
  const { status, body } = await client.request('POST /files', form);
  assert.equal(status, 201, body.message);
  return body.id;
}

/** Returns a valid body for `POST /documents`. It uploads a page unless `fields` has `fileIds`. */
export async function prepareDocumentRequest(client: Client, fields: Record<string, unknown> = {}) {
  const fileIds = (fields.fileIds as string[] | undefined) ?? [await uploadFile(client)];
  return {
    id: randomUUID(),
    type: 'licence',
    number: '12345678Z',
    expiryDate: '2099-03-05',
    ...fields,
    fileIds,
  };
}

export async function postDocument(
  client: Client,
  fields: Record<string, unknown> = {},
): Promise<DocumentRecord> {
  const { status, body } = await client.request(
    'POST /documents',
    await prepareDocumentRequest(client, fields),
  );
  assert.equal(status, 201, body.message);
  return body;
}

export function putDocument(
  client: Client,
  document: DocumentRecord,
  changes: Record<string, unknown>,
) {
  const fileIds = document.files.map(({ id }) => id);
  return client.request(`PUT /documents/${document.id}`, { ...document, fileIds, ...changes });
}

export async function listDocuments(client: Client): Promise<DocumentRecord[]> {
  return (await client.request('GET /documents')).body.documents;
}

/** Approves the document, or rejects it when given a `reason`. */
export function postDocumentReview(
  reviewer: Client,
  { id, revision }: DocumentRecord,
  reason?: string,
) {
  const decision = reason === undefined ? 'approved' : 'rejected';
  return reviewer.request(`POST /documents/${id}/review`, { decision, reason, revision });
}

/** Reads the resource at `path`, and writes it back with `changes`. */
export async function putChanges(client: Client, path: string, changes: Record<string, unknown>) {
  const { body } = await client.request(`GET ${path}`);
  return client.request(`PUT ${path}`, { ...body, ...changes });
}

export async function registerDevice(client: Client) {
  await client.request('POST /devices', { pushToken: randomUUID(), platform: 'android' });
}

export async function listNotices(client: Client): Promise<Notice[]> {
  return (await client.request('GET /notices')).body.notices;
}

/** Lists and acknowledges the notices, as an open app does. */
export async function collectNotices(client: Client) {
  const notices = await listNotices(client);
  for (const { id } of notices) await client.request(`POST /notices/${id}/ack`);
  return notices;
}
