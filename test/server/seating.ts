import { ok } from './client.ts';
import { bandWithProject } from './schedule.ts';
import type { TestServer } from './test-server.ts';

export const sitting = plan => plan.seats.map(seat => seat.membershipId);

/** A band of its admin, a horn and a flute, with a project that has no plan yet. */
export async function bandWithSeating(server: TestServer) {
  const band = await bandWithProject(server);
  const path = `/projects/${band.project.id}/seating`;
  return {
    ...band,
    path,
    horn: await band.join({ name: 'Hana Horn', role: 'Horn 1' }),
    flute: await band.join({ name: 'Finn Flute', role: 'Flute 1' }),
    create: (input = {}) => ok(band.admin.post(path, input)),
    read: () => ok(band.admin.get(path)),
    save: (plan, seats) => band.admin.put(`/seating/${plan.id}`, { ...plan, seats }),
    fill: plan => ok(band.admin.post(`/seating/${plan.id}/autofill`)),
  };
}
