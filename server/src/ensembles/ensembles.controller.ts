import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  createEnsembleInput,
  ensembleChanges,
  ensembleListSchema,
  ensembleSchema,
  type CreateEnsembleInput,
  type Ensemble,
  type EnsembleChanges,
  type EnsembleList,
} from '@ripieno/contract/ensembles/schemas';
import { Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { EnsemblesService } from './ensembles.service.ts';

@Controller('ensembles')
export class EnsemblesController {
  constructor(private readonly ensembles: EnsemblesService) {}

  @Post()
  @MusiciansOnly()
  @Creates(ensembleSchema)
  create(
    @Me() me: User,
    @Body({ schema: createEnsembleInput }) input: CreateEnsembleInput,
  ): Promise<Ensemble> {
    return this.ensembles.create(me, input);
  }

  @Get()
  @Replies(ensembleListSchema)
  list(@Me() me: User): Promise<EnsembleList> {
    return this.ensembles.list(me);
  }

  @Get(':id')
  @Replies(ensembleSchema)
  read(@Me() me: User, @Id() id: string): Promise<Ensemble> {
    return this.ensembles.read(me, id);
  }

  @Patch(':id')
  @Replies(ensembleSchema)
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: ensembleChanges }) changes: EnsembleChanges,
  ): Promise<Ensemble> {
    return this.ensembles.change(me, id, changes);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.ensembles.remove(me, id);
  }
}
