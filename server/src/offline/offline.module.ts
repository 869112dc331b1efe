import { Module } from '@nestjs/common';
import { HomeModule } from '../home/home.module.ts';
import { PartsModule } from '../parts/parts.module.ts';
import { OfflineController } from './offline.controller.ts';
import { OfflineService } from './offline.service.ts';

@Module({
  imports: [HomeModule, PartsModule],
  controllers: [OfflineController],
  providers: [OfflineService],
})
export class OfflineModule {}
