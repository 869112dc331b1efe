import { Module } from '@nestjs/common';
import { CatalogController } from './catalog.controller.ts';
import { CatalogService } from './catalog.service.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModerationService } from './moderation.service.ts';

@Module({
  controllers: [CatalogController, ModerationController],
  providers: [CatalogService, ModerationService],
})
export class CatalogModule {}
