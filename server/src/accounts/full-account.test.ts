import { DAY } from '@ripieno/contract/durations';
import { existsSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { ok } from '../../../test/server/client.ts';
import { createFullAccount, MARKER } from '../../../test/server/full-account.ts';
import { findTablesContaining } from '../../../test/server/table-search.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();
let account;
let exportedData;

beforeAll(async () => {
  // Leaves the account's mail in the job queue.
  server.beforeMail = mail => {
    if (mail.to.address.includes(MARKER))
      throw Object.assign(new Error('Refused'), { code: 'EENVELOPE', responseCode: 550 });
  };
  account = await createFullAccount(server);
  exportedData = await ok(account.user.get('/me/export'));
});

describe('the export of an account that has used every feature', () => {
  it('has a row in each list', () => {
    expect(Object.keys(exportedData).filter(name => exportedData[name].length === 0)).toEqual([]);
  });

  it('contains no email address of another user', () => {
    const addresses = JSON.stringify(exportedData).match(/[\w.-]+@[\w.]+/g);
    expect(new Set(addresses)).toEqual(new Set([account.user.email]));
  });

  it('contains no token or hash', () => {
    expect(JSON.stringify(exportedData)).not.toMatch(/token|hash/i);
  });
});

describe('the purge of an account that has used every feature', () => {
  let fileKeys;

  beforeAll(async () => {
    fileKeys = await server.db.column('SELECT key FROM files');
    await ok(account.user.post('/me/delete'));
    // A job's creation time comes from PostgreSQL's clock.
    server.now = new Date(Math.max(server.now.getTime(), Date.now()));
    await server.runJobs();
    await server.advance(29 * DAY);
    await server.runJobs('purge_accounts', 'sweep_files', 'sweep_addressees');
  });

  it('leaves no personal text and no user id in any table', async () => {
    expect(await findTablesContaining(server, `${MARKER}|${account.user.id}`)).toEqual([]);
  });

  it('deletes the personal pictures and keeps the ensemble’s part', () => {
    const storedKeys = fileKeys.filter(key => existsSync(server.files.pathOf(key)));
    expect(storedKeys).toEqual([account.part.fileKey]);
  });
});
