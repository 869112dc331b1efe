import { Module } from '@nestjs/common';
import { BlocksController } from './blocks.controller.ts';
import { BlocksService } from './blocks.service.ts';

@Module({ controllers: [BlocksController], providers: [BlocksService] })
export class BlocksModule {}
