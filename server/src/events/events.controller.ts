import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  cancelEventInput,
  createEventsInput,
  editEventInput,
  eventListSchema,
  eventSchema,
  projectEventListSchema,
  type CancelEventInput,
  type CreateEventsInput,
  type EditEventInput,
  type EventDetail,
  type EventList,
  type ProjectEventList,
} from '@ripieno/contract/schedule/events';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
import { EventsService } from './events.service.ts';

@Controller()
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Post('projects/:id/events')
  @Creates(eventListSchema)
  create(
    @Me() me: User,
    @Id() projectId: string,
    @Body({ schema: createEventsInput }) input: CreateEventsInput,
  ): Promise<EventList> {
    return this.events.create(me, projectId, input);
  }

  @Get('projects/:id/events')
  @Replies(projectEventListSchema)
  list(@Me() me: User, @Id() projectId: string): Promise<ProjectEventList> {
    return this.events.list(me, projectId);
  }

  @Get('events/:id')
  @Replies(eventSchema)
  read(@Me() me: User, @Id() id: string): Promise<EventDetail> {
    return this.events.read(me, id);
  }

  @Put('events/:id')
  @Replies(eventListSchema)
  edit(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: editEventInput }) input: EditEventInput,
  ): Promise<EventList> {
    return this.events.edit(me, id, input);
  }

  @Post('events/:id/cancel')
  @Replies(eventListSchema)
  cancel(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: cancelEventInput }) input: CancelEventInput,
  ): Promise<EventList> {
    return this.events.cancel(me, id, input);
  }
}
