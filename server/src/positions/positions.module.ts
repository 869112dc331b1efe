import { Module } from '@nestjs/common';
import { PositionsController } from './positions.controller.ts';
import { PositionsService } from './positions.service.ts';

@Module({ controllers: [PositionsController], providers: [PositionsService] })
export class PositionsModule {}
