import * as v from 'valibot';
import { expect, it } from 'vitest';
import { inviteCodeRequestSchema } from './companyLink';

it('ignores case, spaces and hyphens in an invite code', () => {
  expect(v.parse(inviteCodeRequestSchema, { inviteCode: ' ab23-cd45 ' })).toEqual({
    inviteCode: 'AB23CD45',
  });
});

it('rejects an incomplete invite code', () => {
  expect(v.safeParse(inviteCodeRequestSchema, { inviteCode: 'AB23-CD4' }).success).toBe(false);
});
