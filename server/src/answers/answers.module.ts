import { Module } from '@nestjs/common';
import { AnswersController } from './answers.controller.ts';
import { AnswersService } from './answers.service.ts';
import { ButtonsController } from './buttons.controller.ts';
import { ButtonsService } from './buttons.service.ts';

@Module({
  controllers: [AnswersController, ButtonsController],
  providers: [AnswersService, ButtonsService],
})
export class AnswersModule {}
