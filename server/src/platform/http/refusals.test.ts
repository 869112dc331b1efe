import { LIMITS } from '@ripieno/contract/limits';
import { REFUSAL_STATUS } from '@ripieno/contract/refusals';
import { expect, it } from 'vitest';
import { ok, outcome } from '../../../../test/server/client.ts';
import { testServer } from '../../../../test/server/test-server.ts';
import { translator } from '../texts.ts';

const server = testServer();

it('has words for every refusal', () => {
  const t = translator('en');
  expect(
    Object.keys(REFUSAL_STATUS).filter(code =>
      t(`refusals.${code}`, { count: 2 }).includes('refusals.'),
    ),
  ).toEqual([]);
});

it('says what is wrong with each field', async () => {
  const person = await server.person();
  const { status, body } = await person.post('/ensembles', {
    name: 'a\0b',
    type: 'duo',
    timeZone: 'Mars/Base',
    city: 'x'.repeat(201),
  });
  expect(status).toBe(400);
  expect(body).toEqual({
    code: 'invalid_input',
    message: 'Check “name”. This holds a character that cannot be stored.',
    fields: {
      name: 'This holds a character that cannot be stored.',
      type: 'Choose one of the options.',
      timeZone: 'Choose a time zone such as Europe/Paris.',
      city: 'Use at most 200 characters.',
    },
  });
});

it('gives the same shape for what never reaches a route', async () => {
  const person = await server.person();
  expect(await outcome(person.get('/nowhere'))).toBe('404 not_found');
  expect(await outcome(person.get('/ensembles/7'))).toBe('404 not_found');
  expect(await outcome(person.get('/ensembles/%E0%A4'))).toBe('400 unreadable_request');
  expect(await outcome(person.post('/ensembles', { name: 'x'.repeat(LIMITS.jsonBytes) }))).toBe(
    '413 body_too_large',
  );
  expect(
    await outcome(
      person.request('POST', '/ensembles', undefined, { 'content-type': 'application/json' }),
    ),
  ).toBe('400 unreadable_request');
});

it('describes bodies and replies in OpenAPI', async () => {
  const { post } = (await ok(server.anonymous.get('/openapi.json'))).paths['/auth/signup'];
  expect(post.requestBody.content['application/json'].schema.required).toEqual([
    'email',
    'name',
    'kind',
  ]);
  expect(post.responses[201].content['application/json'].schema.properties).toHaveProperty(
    'accessToken',
  );
});

it('answers a browser’s navigation with a page in its language', async () => {
  const headers = { accept: 'text/html,*/*;q=0.8', 'accept-language': 'de' };
  expect(await server.anonymous.get('/answ', headers)).toMatchObject({
    status: 404,
    body: expect.stringContaining('Das hat nicht geklappt</h1>'),
  });
});
