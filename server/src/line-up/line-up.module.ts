import { Module } from '@nestjs/common';
import { LineUpService } from './line-up.service.ts';
import { RolesController } from './roles.controller.ts';
import { SectionsController } from './sections.controller.ts';

@Module({ controllers: [SectionsController, RolesController], providers: [LineUpService] })
export class LineUpModule {}
