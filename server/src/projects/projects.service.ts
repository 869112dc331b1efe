import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { Project, ProjectInput, ProjectList } from '@ripieno/contract/schedule/projects';
import { requireStanding } from '../ensembles/access.ts';
import { Database } from '../platform/database.ts';
import { publish } from '../platform/realtime/realtime.ts';
import { Refusal } from '../platform/refusal.ts';
import * as queries from './projects.queries.ts';

@Injectable()
export class ProjectsService {
  constructor(private readonly db: Database) {}

  create(me: User, ensembleId: string, input: ProjectInput): Promise<Project> {
    return this.db.transaction(async tx => {
      await requireStanding(tx, me.id, 'ensembles', ensembleId, 'organizer');
      await publish(tx, { type: 'schedule.changed', ensembleId });
      return queries.insertProject(tx, ensembleId, input);
    });
  }

  async list(me: User, ensembleId: string): Promise<ProjectList> {
    await requireStanding(this.db, me.id, 'ensembles', ensembleId);
    return { projects: await queries.listProjects(this.db, me.id, ensembleId) };
  }

  async read(me: User, projectId: string): Promise<Project> {
    await requireStanding(this.db, me.id, 'projects', projectId);
    return queries.readProject(this.db, me.id, projectId);
  }

  edit(me: User, projectId: string, input: ProjectInput): Promise<Project> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(tx, me.id, 'projects', projectId, 'organizer');
      const project = await queries.lockProject(tx, projectId);
      const count = await queries.countEventsCutOff(tx, project, input);
      if (count > 0) throw new Refusal('project_has_events', { count, context: 'outside' });
      if (await queries.updateProject(tx, projectId, input))
        await publish(tx, { type: 'schedule.changed', ensembleId });
      return queries.readProject(tx, me.id, projectId);
    });
  }

  remove(me: User, projectId: string): Promise<void> {
    return this.db.transaction(async tx => {
      const { ensembleId } = await requireStanding(tx, me.id, 'projects', projectId, 'organizer');
      await queries.lockProject(tx, projectId);
      const { eventCount: count } = await queries.readProject(tx, me.id, projectId);
      if (count > 0) throw new Refusal('project_has_events', { count });
      await queries.deleteWithCancelledEvents(tx, projectId);
      await publish(tx, { type: 'schedule.changed', ensembleId });
    });
  }
}
