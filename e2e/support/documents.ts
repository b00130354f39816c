import { addDays, formatDate } from '@vigenta/core';
import { randomBytes } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { TODAY } from './deployment';
import { expect } from '@playwright/test';

export function getDateInput(daysFromToday) {
  return formatDate(addDays(TODAY, daysFromToday), 'en', 'numeric');
}

export function createFile(name, bytes, mimeType = 'application/octet-stream') {
  return { name, mimeType, buffer: Buffer.from(bytes) };
}

export async function createPdf({ name = 'policy.pdf', paddingBytes = 1, pageCount = 1 } = {}) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1)
    pdf.addPage().drawText(`Page ${index + 1}`, { x: 50, y: 750 });
  await pdf.attach(randomBytes(paddingBytes), 'padding.bin');
  return createFile(name, await pdf.save(), 'application/pdf');
}

export function createSolidImage(background, width = 800, height = 500) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createJpeg(color) {
  return createFile(`${color}.jpg`, await createSolidImage(color).jpeg().toBuffer(), 'image/jpeg');
}

/** Opens the source sheet for a type, from the Documents tab. */
export async function startAdding(phone, typeName) {
  await phone.openTab('Documents');
  await phone.tapControl('Add');
  await phone.tapControl(new RegExp(`^${typeName}`));
}

export async function capturePage(phone) {
  await phone.tapControl('Take photo');
  await phone.tapControl('Use photo');
}

export async function captureBothSides(phone) {
  await phone.tapControl('Camera');
  await capturePage(phone);
  await capturePage(phone);
}

export async function saveForm(phone, { number = 'N-12345', daysLeft = 365 } = {}) {
  await phone.fillFields({ 'Expiry date': getDateInput(daysLeft), 'Document number': number });
  await phone.tapControl('Save');
  await phone.dismissToast('Document saved');
}

/** Waits until the server holds `expectedCount` documents of the driver, and returns them. */
export async function waitForDocuments(driver, expectedCount, timeout = 60_000) {
  const listDocuments = async () => (await driver.request('GET /documents')).body.documents;
  await expect.poll(listDocuments, { timeout, intervals: [100] }).toHaveLength(expectedCount);
  return listDocuments();
}

export function downloadPages(driver, document) {
  return Promise.all(
    document.files.map(async ({ id }) =>
      Buffer.from((await driver.request(`GET /files/${id}`)).bytes),
    ),
  );
}
