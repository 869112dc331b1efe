import { Body, Controller, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  createEnsembleInput,
  ensembleListSchema,
  ensembleSchema,
  memberListSchema,
  type CreateEnsembleInput,
  type Ensemble,
  type EnsembleList,
  type MemberList,
} from '@ripieno/contract/ensembles/schemas';
import { Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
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

  @Get(':id/members')
  @Replies(memberListSchema)
  members(@Me() me: User, @Id() id: string): Promise<MemberList> {
    return this.ensembles.members(me, id);
  }
}
