import { offlineSnapshotInput, type OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import { matchRoute, openRoute, route } from '../route.ts';
import { ensembleRoutes } from './ensembles.ts';
import { eventRoutes } from './events.ts';
import { files } from './files.ts';
import { homeRoutes } from './home.ts';
import { musicRoutes } from './music.ts';
import { projectRoutes } from './projects.ts';

const sourceRoutes = [ensembleRoutes, eventRoutes, homeRoutes, musicRoutes, projectRoutes].flat();

export const offlineRoutes = [
  openRoute('GET /health', null, () => ({ status: 'ok' })),

  route('POST /me/offline-snapshot', offlineSnapshotInput, (call): OfflineSnapshot => {
    function getResponse(path: string) {
      const match = matchRoute(sourceRoutes, `GET ${path}`);
      return match.route.handle({ ...call, params: match.params });
    }
    const canOpenFile = (fileKey: string) =>
      files(call.world).some(file => file.info.fileKey === fileKey && file.mayOpen(call.user.id));

    const home = getResponse('/home');
    const { ensembles, events } = home;
    const projects = ensembles.flatMap(
      ({ id }) => getResponse(`/ensembles/${id}/projects`).projects,
    );
    return {
      home,
      ensembles: ensembles.map(({ id }) => getResponse(`/ensembles/${id}`)),
      projects,
      currentProjects: projects.map(({ id }) => ({
        id,
        schedule: getResponse(`/projects/${id}/events`),
        program: getResponse(`/projects/${id}/program`),
      })),
      events: events.map(({ id }) => getResponse(`/events/${id}`)),
      parts: getResponse('/parts'),
      revokedFileKeys: call.body.fileKeys.filter(fileKey => !canOpenFile(fileKey)),
    };
  }),
];
