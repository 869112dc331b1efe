import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import { readMyEnsemble } from '../ensembles/ensembles.queries.ts';
import { listEvents, listProjectEvents } from '../events/events.queries.ts';
import { HomeService } from '../home/home.service.ts';
import { FoldersService } from '../parts/folders.service.ts';
import { Database } from '../platform/database.ts';
import { Clock, getEarliestCurrentDate } from '../platform/ports.ts';
import { listProgram } from '../program/program.queries.ts';
import { listProjects } from '../projects/projects.queries.ts';
import { listRevokedFileKeys } from './offline.queries.ts';

type ProjectData = Pick<OfflineSnapshot, 'ensembles' | 'projects' | 'currentProjects'>;

@Injectable()
export class OfflineService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly folders: FoldersService,
    private readonly home: HomeService,
  ) {}

  async readSnapshot(me: User, fileKeys: string[]): Promise<OfflineSnapshot> {
    const home = await this.home.read(me);
    const ensembleIds = home.ensembles.map(({ id }) => id);
    const eventIds = home.events.map(({ id }) => id);
    const [projectData, events, parts, revokedFileKeys] = await Promise.all([
      this.readProjectData(me.id, ensembleIds),
      listEvents(this.db, me.id, eventIds),
      this.folders.mine(me),
      listRevokedFileKeys(this.db, me.id, fileKeys),
    ]);
    return { home, ...projectData, events, parts, revokedFileKeys };
  }

  private async readProjectData(userId: string, ensembleIds: string[]): Promise<ProjectData> {
    const [ensembles, projectLists] = await Promise.all([
      Promise.all(ensembleIds.map(id => readMyEnsemble(this.db, userId, id))),
      Promise.all(ensembleIds.map(id => listProjects(this.db, userId, id))),
    ]);
    const projects = projectLists.flat();

    const minimumEndDate = getEarliestCurrentDate(this.clock);
    const currentProjects = await Promise.all(
      projects
        .filter(({ endDate }) => endDate >= minimumEndDate)
        .map(async ({ id }) => ({
          id,
          schedule: { events: await listProjectEvents(this.db, userId, id) },
          program: { pieces: await listProgram(this.db, id) },
        })),
    );
    return { ensembles, projects, currentProjects };
  }
}
