import {
  countDaysBetween,
  formatDate,
  getExpiryStatus,
  getLocalDate,
  type DateStyle,
  type IsoDate,
} from '@vigenta/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from '../store/failure';
import { useLanguage, useToday } from './useStore';

interface Formatters {
  formatDate(date: IsoDate, style?: DateStyle): string;
  formatTimestamp(timestamp: string): string;
  /** "45 days left" inside the expiry window, and the date outside it. */
  formatExpiry(expiryDate: IsoDate | null): string;
  formatError(error: unknown): string;
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return useMemo(
    () => ({
      formatDate: (date, style = 'short') => formatDate(date, language, style),
      formatTimestamp: (timestamp) =>
        formatDate(getLocalDate(new Date(timestamp)), language, 'short'),
      formatExpiry(expiryDate) {
        if (expiryDate === null) return t('expiry.none');
        const status = getExpiryStatus(expiryDate, today);
        const date = formatDate(expiryDate, language, 'short');
        if (status === 'valid') return t('expiry.until', { date });
        if (status === 'expired') return t('expiry.expiredOn', { date });
        return t('expiry.daysLeft', { count: countDaysBetween(today, expiryDate) });
      },
      formatError: (error) => t(`errors.${toFailure(error).failureCode}`),
    }),
    [t, language, today],
  );
}
