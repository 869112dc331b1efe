import { Injectable, type StreamableFile } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { AttendanceGrid } from '@ripieno/contract/attendance/grid';
import { requireStanding } from '../ensembles/access.ts';
import { csvDownload } from '../platform/csv.ts';
import { Database } from '../platform/database.ts';
import { translator } from '../platform/texts.ts';
import { buildGrid } from './build-grid.ts';
import { listGridEvents, listGridMembers, readGridCells } from './grid.queries.ts';

const MEMBER_COLUMNS = ['name', 'sectionName', 'roleName', 'presenceRate', 'yesRate'] as const;

@Injectable()
export class GridService {
  constructor(private readonly db: Database) {}

  async readGrid(me: User, projectId: string): Promise<AttendanceGrid> {
    await requireStanding(this.db, me.id, 'projects', projectId, 'organizer');
    const [cells, members, events] = await Promise.all([
      readGridCells(this.db, projectId),
      listGridMembers(this.db, projectId),
      listGridEvents(this.db, projectId),
    ]);
    return buildGrid(members, events, cells);
  }

  async exportGrid(me: User, projectId: string): Promise<StreamableFile> {
    const t = translator(me.language);
    const { events, members } = await this.readGrid(me, projectId);
    const header = [
      ...MEMBER_COLUMNS.map(column => t(`attendance:columns.${column}`)),
      ...events.map(({ date, title, type }) => `${date} ${title || t(`schedule:types.${type}`)}`),
    ];
    const rows = members.map(member => [
      ...MEMBER_COLUMNS.map(column => member[column]),
      ...member.cells.map(cell => cell && t(`attendance:cells.${cell}`)),
    ]);
    return csvDownload('attendance.csv', [header, ...rows], me.language);
  }
}
