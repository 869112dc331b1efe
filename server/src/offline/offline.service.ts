import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { OfflineSnapshot } from '@ripieno/contract/offline/snapshot';
import { listMyEnsembles, readMyEnsemble } from '../ensembles/ensembles.queries.ts';
import { listComingEvents, listEvents, listProjectEvents } from '../events/events.queries.ts';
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
  ) {}

  async readSnapshot(me: User, fileKeys: string[]): Promise<OfflineSnapshot> {
    const [projectData, events, parts, revokedFileKeys] = await Promise.all([
      this.readProjectData(me.id),
      this.listEventDetails(me.id),
      this.folders.mine(me),
      listRevokedFileKeys(this.db, me.id, fileKeys),
    ]);
    return { ...projectData, events, parts, revokedFileKeys };
  }

  private async listEventDetails(userId: string): Promise<OfflineSnapshot['events']> {
    const summaries = await listComingEvents(this.db, userId, this.clock.now());
    const eventIds = summaries.map(({ id }) => id);
    return listEvents(this.db, userId, eventIds);
  }

  private async readProjectData(userId: string): Promise<ProjectData> {
    const summaries = await listMyEnsembles(this.db, userId);
    const [ensembles, projectLists] = await Promise.all([
      Promise.all(summaries.map(({ id }) => readMyEnsemble(this.db, userId, id))),
      Promise.all(summaries.map(({ id }) => listProjects(this.db, userId, id))),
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
