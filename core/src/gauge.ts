import type { IsoDate } from './dates';
import { getExpiryStatus, type DocumentSummary } from './documentStatus';
import { DEFAULT_MANDATORY_TYPES, type MandatoryType } from './documentTypes';
import { isActiveLink, type CompanyLink } from './schemas/companyLink';

/** Ordered from best to worst. */
export const REQUIREMENT_STATUSES = [
  'valid',
  'expiring',
  'rejected',
  'expired',
  'missing',
] as const;
export type RequirementStatus = (typeof REQUIREMENT_STATUSES)[number];

export const GAUGE_COLORS = ['green', 'amber', 'red'] as const;
export type GaugeColor = (typeof GAUGE_COLORS)[number];

/** One mandatory type, and the driver's best current document of that type. */
export interface Requirement<T> {
  type: MandatoryType;
  status: RequirementStatus;
  document: T | null;
}

export interface Gauge<T> {
  validCount: number;
  totalCount: number;
  color: GaugeColor;
  requirements: Requirement<T>[];
}

export function getMandatoryTypes(link: CompanyLink | undefined): readonly MandatoryType[] {
  return isActiveLink(link) ? link.company.mandatoryTypes : DEFAULT_MANDATORY_TYPES;
}

export function isRequirementMet(requirement: { status: RequirementStatus }): boolean {
  return requirement.status === 'valid' || requirement.status === 'expiring';
}

function isBetterRequirement(
  candidate: Requirement<DocumentSummary>,
  best: Requirement<DocumentSummary>,
): boolean {
  if (candidate.status !== best.status) {
    return (
      REQUIREMENT_STATUSES.indexOf(candidate.status) < REQUIREMENT_STATUSES.indexOf(best.status)
    );
  }
  return (candidate.document?.expiryDate ?? '') > (best.document?.expiryDate ?? '');
}

function evaluateRequirement<T extends DocumentSummary>(
  type: MandatoryType,
  documents: readonly T[],
  today: IsoDate,
): Requirement<T> {
  let best: Requirement<T> = { type, status: 'missing', document: null };
  for (const document of documents) {
    if (!document.isCurrent || document.type !== type) continue;
    const status =
      document.reviewStatus === 'rejected'
        ? 'rejected'
        : getExpiryStatus(document.expiryDate, today);
    const candidate: Requirement<T> = { type, status, document };
    if (isBetterRequirement(candidate, best)) best = candidate;
  }
  return best;
}

function getGaugeColor(requirements: Requirement<DocumentSummary>[]): GaugeColor {
  if (!requirements.every(isRequirementMet)) return 'red';
  return requirements.some(({ status }) => status === 'expiring') ? 'amber' : 'green';
}

export function computeGauge<T extends DocumentSummary>(
  documents: readonly T[],
  mandatoryTypes: readonly MandatoryType[],
  today: IsoDate,
): Gauge<T> {
  const requirements = mandatoryTypes.map((type) => evaluateRequirement(type, documents, today));
  return {
    validCount: requirements.filter(isRequirementMet).length,
    totalCount: requirements.length,
    color: getGaugeColor(requirements),
    requirements,
  };
}
