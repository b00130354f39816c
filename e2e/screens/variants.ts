import { DOCUMENT_TYPE_NAMES } from '@vigenta/core';
import { createInstance } from 'i18next';
import en from '../../src/i18n/en.json' with { type: 'json' };
import es from '../../src/i18n/es.json' with { type: 'json' };
import { test } from '../support/fixtures';
import { auditScreen } from './auditScreen';

const VARIANTS = [
  { name: 'english', language: 'en', phoneOptions: {} },
  {
    name: 'spanish-dark-320',
    language: 'es',
    phoneOptions: { locale: 'es-ES', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  },
  {
    name: 'spanish-text-200',
    language: 'es',
    phoneOptions: {
      locale: 'es-ES',
      viewport: { width: 360, height: 780 },
      simulator: { fontScale: 2 },
    },
  },
];

function createTranslator(language) {
  const i18n = createInstance();
  const translation = { ...{ en, es }[language], types: DOCUMENT_TYPE_NAMES[language] };
  i18n.init({ lng: language, initAsync: false, resources: { [language]: { translation } } });
  return i18n.t;
}

/** Defines the same tests once for each language, appearance, width and text size. */
export function describeVariants(defineTests) {
  for (const { name, language, phoneOptions } of VARIANTS) {
    test.describe(name, () => {
      test.use({ phoneOptions });
      defineTests({
        t: createTranslator(language),
        checkScreen: (phone, screenName) => auditScreen(phone, `${name}/${screenName}`),
      });
    });
  }
}
