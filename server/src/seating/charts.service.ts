import { Injectable, StreamableFile } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { partitionUnseatedPlayers } from '@ripieno/contract/seating/auto-fill';
import { chairLabel, readChairs } from '@ripieno/contract/seating/chairs';
import { layOut } from '@ripieno/contract/seating/geometry';
import type {
  ChartPlayer,
  EventChart,
  Plan,
  ProjectSeating,
} from '@ripieno/contract/seating/schemas';
import { requireStanding } from '../ensembles/access.ts';
import { PdfProcess } from '../pdf/pdf-process.ts';
import { Database } from '../platform/database.ts';
import { Refusal } from '../platform/refusal.ts';
import { getDateLocale, translator } from '../platform/texts.ts';
import { readEventChart } from './event-chart.ts';
import { readEventHeading, readProjectHeading, type Heading } from './headings.queries.ts';
import { findPlan } from './plans.queries.ts';
import { listPlayers, readLineUp } from './players.queries.ts';

@Injectable()
export class ChartsService {
  constructor(
    private readonly db: Database,
    private readonly pdfProcess: PdfProcess,
  ) {}

  async ofProject(me: User, projectId: string): Promise<ProjectSeating> {
    const { ensembleId, membershipId } = await requireStanding(
      this.db,
      me.id,
      'projects',
      projectId,
    );
    const [plan, players] = await Promise.all([
      findPlan(this.db, ensembleId, projectId),
      listPlayers(this.db, ensembleId),
    ]);
    return { plan, players, ownId: membershipId };
  }

  ofEvent(me: User, eventId: string): Promise<EventChart> {
    return readEventChart(this.db, me.id, eventId);
  }

  async printProject(me: User, projectId: string): Promise<StreamableFile> {
    const chart = await this.ofProject(me, projectId);
    return this.print(me, chart, await readProjectHeading(this.db, projectId));
  }

  async printEvent(me: User, eventId: string): Promise<StreamableFile> {
    const chart = await this.ofEvent(me, eventId);
    return this.print(me, chart, await readEventHeading(this.db, eventId));
  }

  private async print(
    { language }: User,
    { plan, players }: { plan: Plan | null; players: ChartPlayer[] },
    { ensembleId, ensemble, theme, startsAt, timeZone, venue }: Heading,
  ): Promise<StreamableFile> {
    if (!plan) throw new Refusal('not_found');
    const t = translator(language);
    const chairs = readChairs(await readLineUp(this.db, ensembleId));
    const byId = new Map<string | null, ChartPlayer>(players.map(player => [player.id, player]));
    const { conductor, unseated } = partitionUnseatedPlayers(plan.seats, players, chairs);
    const when =
      startsAt &&
      new Date(startsAt).toLocaleString(getDateLocale(language), {
        dateStyle: 'full',
        timeStyle: 'short',
        timeZone,
      });

    const pdf = await this.pdfProcess.run('drawChart', {
      title: theme,
      subtitle: [ensemble, when, venue].filter(Boolean).join(' · '),
      floor: layOut(plan),
      conductor: conductor?.name ?? '',
      occupants: plan.seats.map(seat => {
        const player = byId.get(seat.membershipId);
        const chair = player && chairs.get(player.roleId);
        return player ? { ...player, role: chair ? chairLabel(chair, language) : '' } : null;
      }),
      notes: [
        players.some(player => player.answer) ? t('seating:print.signs') : '',
        unseated.length > 0
          ? t('seating:print.unseated', {
              count: unseated.length,
              names: unseated.map(({ name }) => name).join(', '),
            })
          : '',
      ],
    });
    return new StreamableFile(Buffer.from(pdf, 'base64'), {
      type: 'application/pdf',
      disposition: 'attachment; filename="seating.pdf"',
    });
  }
}
