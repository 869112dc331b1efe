import { randomBytes } from 'node:crypto';
import { addressOf, administer } from '../../dev/support/postgres.ts';

export async function createThrowawayDatabase(template = 'template1') {
  const name = `ripieno_test_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${template}`,
    `ALTER DATABASE ${name} SET synchronous_commit = off`,
  );
  return {
    name,
    url: addressOf(name),
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
