import { Body, Controller, Get, Put, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import { attendanceGridSchema, type AttendanceGrid } from '@ripieno/contract/attendance/grid';
import {
  rollCallInput,
  rollCallSchema,
  type RollCall,
  type RollCallInput,
} from '@ripieno/contract/attendance/roll-call';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { GridService } from './grid.service.ts';
import { RollCallService } from './roll-call.service.ts';

@Controller()
export class AttendanceController {
  constructor(
    private readonly rollCalls: RollCallService,
    private readonly grids: GridService,
  ) {}

  @Get('events/:id/roll-call')
  @Replies(rollCallSchema)
  readRollCall(@Me() me: User, @Id() eventId: string): Promise<RollCall> {
    return this.rollCalls.readRollCall(me, eventId);
  }

  @Put('events/:id/roll-call')
  @Replies(rollCallSchema)
  saveRollCall(
    @Me() me: User,
    @Id() eventId: string,
    @Body({ schema: rollCallInput }) input: RollCallInput,
  ): Promise<RollCall> {
    return this.rollCalls.saveRollCall(me, eventId, input);
  }

  @Get('projects/:id/attendance')
  @Replies(attendanceGridSchema)
  readGrid(@Me() me: User, @Id() projectId: string): Promise<AttendanceGrid> {
    return this.grids.readGrid(me, projectId);
  }

  @Get('projects/:id/attendance.csv')
  @ApiProduces('text/csv')
  exportGrid(@Me() me: User, @Id() projectId: string): Promise<StreamableFile> {
    return this.grids.exportGrid(me, projectId);
  }
}
