import type { DocumentRecord } from '@vigenta/core';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { installFakeTimers, readPageLabel } from '../testPhone';
import type { DriverModel } from './driverModel';
import { scheduleArbitrary } from './schedule';
import { Simulation } from './simulation';
import { UnreliablePhone } from './unreliablePhone';

const RUN_COUNT = Number(process.env.QUEUE_PROPERTY_RUNS ?? 300);
const SEED = Number(process.env.QUEUE_PROPERTY_SEED ?? 20270301);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 100;
const RECOVERY_TIME_MS = 60_000;

type Version = Pick<DocumentRecord, 'id' | 'chainId' | 'version' | 'number' | 'isCurrent'>;

function sortById<T extends { id: string }>(items: T[]) {
  return items.toSorted((first, second) => first.id.localeCompare(second.id));
}

/** Converts documents to the model's form, in which each version names the one before it. */
function toModelVersions(documents: (Version & { pageLabels: unknown[] })[]) {
  return documents.map(({ id, chainId, version, number, isCurrent, pageLabels }) => {
    const earlierVersions = documents
      .filter((other) => other.chainId === chainId && other.version < version)
      .sort((first, second) => first.version - second.version);
    return { id, number, isCurrent, pageLabels, previousId: earlierVersions.at(-1)?.id ?? null };
  });
}

function expectPhoneToShowModel(phone: UnreliablePhone, model: DriverModel) {
  const { documents, loadStatus } = phone.wallet.getSnapshot();
  const summarizeVersions = (versions: Pick<Version, 'id' | 'number' | 'isCurrent'>[]) =>
    sortById(versions).map(({ id, number, isCurrent }) => ({ id, number, isCurrent }));

  expect(documents.map(({ sync }) => sync).filter(({ status }) => status === 'failed')).toEqual([]);
  // After a sign-out, the phone shows only unsent work until the list arrives.
  if (loadStatus === 'ready') {
    expect(summarizeVersions(documents)).toEqual(summarizeVersions(model.listVersions()));
  }
}

function expectConvergence(phone: UnreliablePhone, model: DriverModel) {
  const expectedVersions = sortById(model.listVersions());
  const phoneDocuments = phone.listDocuments().map((document) => ({
    ...document,
    pageLabels: document.pages.map(({ fileName }) =>
      readPageLabel(phone.fileStorage.files.get(fileName)),
    ),
  }));

  expectPhoneToShowModel(phone, model);
  expect(sortById(toModelVersions(phone.listServerDocuments()))).toEqual(expectedVersions);
  expect(sortById(toModelVersions(phoneDocuments))).toEqual(expectedVersions);
  expect(phone.wallet.getSnapshot().queuedOperationCount).toBe(0);
}

installFakeTimers();

it(
  `leaves the server equal to what the driver did, in ${RUN_COUNT} fault schedules`,
  { timeout: TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async ({ steps, requestPlans }) => {
      vi.clearAllTimers();
      const phone = new UnreliablePhone(requestPlans);
      const simulation = new Simulation(phone);
      await phone.signIn();

      for (const step of steps) {
        await simulation.runStep(step);
        expectPhoneToShowModel(phone, simulation.model);
      }
      phone.removeAllFaults();
      await vi.advanceTimersByTimeAsync(RECOVERY_TIME_MS);

      expectConvergence(phone, simulation.model);
    });
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });
  },
);
