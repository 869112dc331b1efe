import { Module } from '@nestjs/common';
import { AppLinksController } from './app-links.controller.ts';

@Module({ controllers: [AppLinksController] })
export class AppLinksModule {}
