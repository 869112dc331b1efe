import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type { Home, HomeEnsemble } from '@ripieno/contract/schedule/home';
import { listMyEnsembles } from '../ensembles/ensembles.queries.ts';
import { listComingEvents } from '../events/events.queries.ts';
import { InvitationsService } from '../invitations/invitations.service.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { listOwnRequests } from '../requests/requests.queries.ts';
import { countUnread, tasksByEnsemble } from './home.queries.ts';

@Injectable()
export class HomeService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly invitations: InvitationsService,
  ) {}

  async read(me: User): Promise<Home> {
    const [events, ensembles, invitations, ownRequests, unread] = await Promise.all([
      listComingEvents(this.db, me.id, this.clock.now()),
      this.ensembles(me),
      this.invitations.received(me),
      listOwnRequests(this.db, me.id),
      countUnread(this.db, me.id),
    ]);
    return { ensembles, events, invitations, ownRequests, ...unread };
  }

  private async ensembles(me: User): Promise<HomeEnsemble[]> {
    const ensembles = await listMyEnsembles(this.db, me.id);
    const organizesAny = ensembles.some(({ permission }) => permits(permission, 'organizer'));
    const tasks = organizesAny
      ? await tasksByEnsemble(this.db, me.id, this.clock.now())
      : undefined;
    return ensembles.map(ensemble => ({
      ...ensemble,
      nextSteps: [],
      requestCount: 0,
      ...tasks?.get(ensemble.id),
    }));
  }
}
