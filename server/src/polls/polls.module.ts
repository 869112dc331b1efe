import { Module } from '@nestjs/common';
import { PollsController } from './polls.controller.ts';
import { PollsService } from './polls.service.ts';

@Module({ controllers: [PollsController], providers: [PollsService] })
export class PollsModule {}
