import { Module } from '@nestjs/common';
import { EnsemblesController } from './ensembles.controller.ts';
import { EnsemblesService } from './ensembles.service.ts';

@Module({ controllers: [EnsemblesController], providers: [EnsemblesService] })
export class EnsemblesModule {}
