import { Controller, Get, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  eventChartSchema,
  projectSeatingSchema,
  type EventChart,
  type ProjectSeating,
} from '@ripieno/contract/seating/schemas';
import { Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { ChartsService } from './charts.service.ts';

@Controller()
export class ChartsController {
  constructor(private readonly charts: ChartsService) {}

  @Get('projects/:id/seating')
  @Replies(projectSeatingSchema)
  ofProject(@Me() me: User, @Id() projectId: string): Promise<ProjectSeating> {
    return this.charts.ofProject(me, projectId);
  }

  @Get('events/:id/seating')
  @Replies(eventChartSchema)
  ofEvent(@Me() me: User, @Id() eventId: string): Promise<EventChart> {
    return this.charts.ofEvent(me, eventId);
  }

  @Get('projects/:id/seating.pdf')
  @ApiProduces('application/pdf')
  printProject(@Me() me: User, @Id() projectId: string): Promise<StreamableFile> {
    return this.charts.printProject(me, projectId);
  }

  @Get('events/:id/seating.pdf')
  @ApiProduces('application/pdf')
  printEvent(@Me() me: User, @Id() eventId: string): Promise<StreamableFile> {
    return this.charts.printEvent(me, eventId);
  }
}
