import { expect, it } from 'vitest';
import en from './en.json';
import es from './es.json';
import { i18n } from './i18n';

/** Replaces each string with the sorted names of its variables. */
function extractVariables(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [key, extractVariables(value)]),
  );
}

it('has the same keys and variables in both languages', () => {
  expect(extractVariables(es)).toEqual(extractVariables(en));
});

it('inserts a company name as plain text', () => {
  const company = "<b>O'Brien</b> $t(common.ok) {{otpLength}}";
  expect(i18n.t('history.approved', { company, lng: 'en' })).toBe(`Approved by ${company}`);
});
