import { Module } from '@nestjs/common';
import { EventNews } from './event-news.ts';
import { EventsController } from './events.controller.ts';
import { EventsService } from './events.service.ts';

@Module({ controllers: [EventsController], providers: [EventsService, EventNews] })
export class EventsModule {}
