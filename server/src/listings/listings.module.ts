import { Module } from '@nestjs/common';
import { ListingsController } from './listings.controller.ts';
import { ListingsService } from './listings.service.ts';

@Module({ controllers: [ListingsController], providers: [ListingsService] })
export class ListingsModule {}
