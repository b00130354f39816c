import {
  computeGauge,
  getMandatoryTypes,
  isActiveLink,
  listCurrentDocuments,
  type CompanyLink,
  type Gauge,
} from '@vigenta/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/createAppStore';
import type { WalletDocument } from '../uploads/walletTypes';
import { useAppSelector } from './useStore';

const selectCompanyLink = (state: RootState): CompanyLink | undefined =>
  state.accountCache.companyLink;

const selectCurrentDocuments = createSelector(
  [(state: RootState) => state.wallet.documents],
  (documents) => listCurrentDocuments(documents),
);

const selectGauge = createSelector(
  [selectCurrentDocuments, selectCompanyLink, (state: RootState) => state.device.today],
  (documents, link, today) => computeGauge(documents, getMandatoryTypes(link), today),
);

export function useCurrentDocuments(): WalletDocument[] {
  return useAppSelector(selectCurrentDocuments);
}

export function useWalletDocument(documentId: string | undefined): WalletDocument | undefined {
  return useAppSelector((state) => state.wallet.documents.find(({ id }) => id === documentId));
}

export function useGauge(): Gauge<WalletDocument> {
  return useAppSelector(selectGauge);
}

/** Undefined until the server has answered once. */
export function useCompanyLink(): CompanyLink | undefined {
  return useAppSelector(selectCompanyLink);
}

export function useHasActiveLink(): boolean {
  return isActiveLink(useCompanyLink());
}
