import { parseDate, parsePhoneNumber } from '@vigenta/core';
import { maskDate, maskInviteCode, maskPhoneNumber } from './inputMasks';

function typeCharacters(maskText, text) {
  return [...text].reduce((value, character) => maskText(value + character), '');
}

describe('maskDate', () => {
  it('adds the slashes to typed digits', () => {
    expect(typeCharacters(maskDate, '05032027')).toBe('05/03/2027');
  });

  it.each(['5/3/2027', '05/3/27', '05.03.27', '2027-03-05', '2027/03/05', '5 mar 2027'])(
    'keeps the meaning of %j, typed or pasted',
    (text) => {
      expect([parseDate(typeCharacters(maskDate, text)), parseDate(maskDate(text))]).toEqual([
        '2027-03-05',
        '2027-03-05',
      ]);
    },
  );

  it('lets backspace remove a slash', () => {
    expect(maskDate('05/03')).toBe('05/03');
  });
});

describe('maskPhoneNumber', () => {
  it('groups a Spanish number', () => {
    expect(typeCharacters(maskPhoneNumber, '612345678')).toBe('612 34 56 78');
  });

  it.each([
    ['0034612345678', '+34612345678'],
    ['+34612345678', '+34612345678'],
    ['+351912345678', '+351912345678'],
  ])('keeps the meaning of %j', (text, expected) => {
    expect(parsePhoneNumber(typeCharacters(maskPhoneNumber, text))).toBe(expected);
  });
});

it('masks a pasted invite code', () => {
  expect(maskInviteCode(' ab23-cd45 ')).toBe('AB23-CD45');
});
