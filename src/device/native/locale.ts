import { LANGUAGES } from '@vigenta/core';
import { findBestLanguageTag, getTimeZone } from 'react-native-localize';
import type { Locale } from '../system';

export const locale: Locale = {
  getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'es',
  getTimeZone,
};
