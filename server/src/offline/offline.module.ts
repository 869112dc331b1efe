import { Module } from '@nestjs/common';
import { PartsModule } from '../parts/parts.module.ts';
import { OfflineController } from './offline.controller.ts';
import { OfflineService } from './offline.service.ts';

@Module({ imports: [PartsModule], controllers: [OfflineController], providers: [OfflineService] })
export class OfflineModule {}
