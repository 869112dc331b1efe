import { Module } from '@nestjs/common';
import { AnswersController } from './answers.controller.ts';
import { AnswersService } from './answers.service.ts';

@Module({ controllers: [AnswersController], providers: [AnswersService] })
export class AnswersModule {}
