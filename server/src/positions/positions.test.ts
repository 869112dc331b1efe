import { expect, it } from 'vitest';
import { ok, outcome } from '../../../test/server/client.ts';
import { bandOnMap, nearbyFor } from '../../../test/server/places.ts';
import { testServer } from '../../../test/server/test-server.ts';

const server = testServer();

const found = async (person, band) => (await nearbyFor(person)).find(({ id }) => id === band.id);

it('leads from an open position to a request for its role, and is hidden once filled', async () => {
  const [band, applicant] = [await bandOnMap(server), await server.person()];
  const { id } = await band.open('Horn 3', { text: 'Tuesdays' });
  const [offer] = (await found(applicant, band)).positions;
  expect(offer).toMatchObject({ roleName: 'Horn 3', instrument: 'horn', text: 'Tuesdays' });

  await ok(applicant.post(`/ensembles/${band.id}/requests`, { roleId: offer.roleId }));
  const { requests } = await ok(band.admin.get(`/ensembles/${band.id}/requests`));
  expect(requests).toMatchObject([{ roleId: band.roleId('Horn 3') }]);

  expect(await ok(band.admin.patch(`/positions/${id}`, { open: false }))).toMatchObject({
    ...offer,
    open: false,
  });
  expect(await found(applicant, band)).toMatchObject({ membership: 'requested', positions: [] });
});

it('reads the instrument from the role unless one is given', async () => {
  const band = await bandOnMap(server, { type: 'brass_band' });
  expect((await band.open('Solo cornet')).instrument).toBe('cornet');
  expect((await band.open('Euphonium', { instrument: 'baritone' })).instrument).toBe('baritone');
});

it('refuses a second position for a role, and another ensemble’s role', async () => {
  const [band, other] = [await bandOnMap(server), await server.band()];
  await band.open('Tuba');
  const open = roleId => outcome(band.admin.post(`/ensembles/${band.id}/positions`, { roleId }));
  expect(await open(band.roleId('Tuba'))).toBe('409 position_exists');
  expect(await open(other.roleId('Tuba'))).toBe('404 not_found');
});
