import { Module } from '@nestjs/common';
import { MapController } from './map.controller.ts';
import { MapService } from './map.service.ts';

@Module({ controllers: [MapController], providers: [MapService] })
export class MapModule {}
