import {
  createLineSchema,
  emailSchema,
  MAX_ID_LENGTH,
  MAX_NAME_LENGTH,
  MIN_ID_LENGTH,
  taxIdSchema,
  type TextSchema,
} from '@vigenta/core';
import { Command, InvalidArgumentError, Option } from 'commander';
import dotenv from 'dotenv';
import type { EntityManager } from 'typeorm';
import * as v from 'valibot';
import { ENTITIES } from './entities';
import { addReviewer, createCompany, removeReviewer } from './modules/companies/administration';
import { openDatabase } from './platform/database/connection';
import { getErrorMessage } from './platform/errors';
import { loadDatabaseUrl } from './platform/settings';

function createOption(flags: string, description: string, schema: TextSchema): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((value) => {
    const result = v.safeParse(schema, value);
    if (!result.success) throw new InvalidArgumentError(`Expected ${description}.`);
    return result.output;
  });
}

async function runTransaction<T>(operation: (manager: EntityManager) => Promise<T>): Promise<T> {
  dotenv.config({ quiet: true });
  const url = loadDatabaseUrl(process.env);
  const database = await openDatabase({ url, poolSize: 2, entities: ENTITIES });
  try {
    return await database.transaction(operation);
  } finally {
    await database.destroy();
  }
}

const nameOption = createOption(
  '--name <name>',
  `the company's name, up to ${MAX_NAME_LENGTH} characters`,
  createLineSchema(MAX_NAME_LENGTH),
);
const taxIdOption = createOption(
  '--tax-id <id>',
  `the company's tax ID, ${MIN_ID_LENGTH} to ${MAX_ID_LENGTH} characters`,
  taxIdSchema,
);
const reviewerOption = createOption(
  '--reviewer <email>',
  "the reviewer's e-mail address",
  emailSchema,
);

const program = new Command('npm run admin --').description(
  'Manage companies and reviewers in the database that DATABASE_URL names.',
);

program
  .command('create-company')
  .description('create a company with its first reviewer, and print its invite code')
  .addOption(nameOption)
  .addOption(taxIdOption)
  .addOption(reviewerOption)
  .action(async ({ name, taxId, reviewer }: Record<'name' | 'taxId' | 'reviewer', string>) => {
    const { inviteCode } = await runTransaction(async (manager) => {
      const company = await createCompany(manager, { name, taxId });
      await addReviewer(manager, { taxId, email: reviewer, createdAt: new Date() });
      return company;
    });
    console.log(`Created ${name}. ${reviewer} can now sign in with a mailed code.`);
    console.log(`Invite code: ${inviteCode}`);
  });

program
  .command('add-reviewer')
  .description('create a reviewer account for an existing company')
  .addOption(taxIdOption)
  .addOption(reviewerOption)
  .action(async ({ taxId, reviewer }: Record<'taxId' | 'reviewer', string>) => {
    await runTransaction((manager) =>
      addReviewer(manager, { taxId, email: reviewer, createdAt: new Date() }),
    );
    console.log(`${reviewer} can now sign in with a mailed code.`);
  });

program
  .command('remove-reviewer')
  .description('delete a reviewer account, which ends its access at once')
  .addOption(reviewerOption)
  .action(async ({ reviewer }: Record<'reviewer', string>) => {
    await runTransaction((manager) => removeReviewer(manager, reviewer));
    console.log(`Removed ${reviewer}.`);
  });

await program.parseAsync().catch((error: unknown) => program.error(getErrorMessage(error)));
