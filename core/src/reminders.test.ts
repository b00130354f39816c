import { describe, expect, it } from 'vitest';
import { addDays } from './dates';
import { getDueLeadDay, listReminderDates } from './reminders';
import { getReminderText } from './reminderText';
import { getRenewalAdvice } from './renewalAdvice';

const TARGET = { expiryDate: '2027-06-30', expirySetDate: '2027-01-01' };

describe('getDueLeadDay', () => {
  it.each([
    [31, null],
    [30, 30],
    [8, 30],
    [7, 7],
    [6, 7],
    [0, 7],
    [-1, -1],
    [-3, -1],
  ])('maps %i days left to lead day %s', (daysLeft, expected) => {
    expect(getDueLeadDay(TARGET, [30, 7], addDays(TARGET.expiryDate, -daysLeft))).toBe(expected);
  });

  it('returns null for a document added after it expired', () => {
    expect(getDueLeadDay({ ...TARGET, expirySetDate: '2027-07-01' }, [7], '2027-07-01')).toBeNull();
  });
});

describe('listReminderDates', () => {
  it('merges the lead days that have passed into one reminder on firstDate', () => {
    expect(listReminderDates(TARGET, [30, 15, 7], '2027-06-20')).toEqual([
      { leadDay: 15, date: '2027-06-20' },
      { leadDay: 7, date: '2027-06-23' },
      { leadDay: -1, date: '2027-07-01' },
    ]);
  });
});

describe('getReminderText', () => {
  it.each([
    ['2027-06-24', 'en', 'CAP expires in 6 days'],
    ['2027-06-29', 'es', 'CAP caduca mañana'],
    ['2027-06-30', 'en', 'CAP expires today'],
    ['2027-07-01', 'en', 'CAP has expired'],
  ])('states the days left on %s in %s', (today, language, expectedTitle) => {
    expect(getReminderText('cap', '2027-06-30', today, language).title).toBe(expectedTitle);
  });
});

describe('getRenewalAdvice', () => {
  it.each([
    ['licence', '2027-01-08', 'from 30 March 2027'],
    ['licence', '2027-03-30', 'renew it now'],
    ['cap', '2026-01-08', 'from 30 June 2026'],
    ['adr', '2027-01-08', 'before 30 June 2027'],
    ['tachograph', '2027-05-31', 'by 9 June 2027'],
    ['tachograph', '2027-06-15', 'apply today'],
  ])('advises on a %s on %s', (type, today, expectedText) => {
    expect(getRenewalAdvice(type, '2027-06-30', today, 'en')).toContain(expectedText);
  });

  it('returns null for an expired document', () => {
    expect(getRenewalAdvice('cap', '2027-06-30', '2027-07-01', 'en')).toBeNull();
  });
});
