import { describe, expect, it } from 'vitest';
import { countDaysBetween, formatDate, parseBirthDate, parseDate } from './dates';

describe('parseDate', () => {
  it.each([
    '5/3/2027',
    '05.03.27',
    '2027-03-05',
    '2027/3/5',
    ' 05-03-2027 ',
    '5 3 27',
    '05032027',
    '050327',
    '5 March 2027',
    '5 MAR 2027',
    '5 de marzo de 2027',
    '05/03/2027.',
  ])('parses %j as 5 March 2027', (text) => {
    expect(parseDate(text)).toBe('2027-03-05');
  });

  it('parses a Spanish month abbreviation', () => {
    expect(parseDate('19 ene. 2027')).toBe('2027-01-19');
  });

  it.each(['31/02/2027', '05/03/2', '05/03/202', '03/25/2027', '05/03', '0000-01-01', '', 'soon'])(
    'rejects %j',
    (text) => {
      expect(parseDate(text)).toBeNull();
    },
  );
});

describe('parseBirthDate', () => {
  it.each([
    ['04/05/65', '1965-05-04'],
    ['04/05/03', '2003-05-04'],
    ['04/05/2065', '2065-05-04'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseBirthDate(text, '2027-01-08')).toBe(expected);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', 'long', '5 March 2027'],
    ['es', 'long', '5 de marzo de 2027'],
    ['es', 'short', '5 mar 2027'],
    ['en', 'numeric', '05/03/2027'],
  ])('formats %s %s as %j', (language, style, expected) => {
    expect(formatDate('2027-03-05', language, style)).toBe(expected);
  });
});

it('counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});
