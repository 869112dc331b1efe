import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  namedInput,
  removalQuery,
  sectionChanges,
  useListSchema,
  type NamedInput,
  type RemovalQuery,
  type SectionChanges,
  type UseList,
} from '@ripieno/contract/ensembles/line-up-edits';
import { ensembleSchema, type Ensemble } from '@ripieno/contract/ensembles/schemas';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
import { LineUpService } from './line-up.service.ts';

@Controller()
export class SectionsController {
  constructor(private readonly lineUp: LineUpService) {}

  @Post('ensembles/:id/sections')
  @Creates(ensembleSchema)
  add(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: namedInput }) input: NamedInput,
  ): Promise<Ensemble> {
    return this.lineUp.addSection(me, ensembleId, input);
  }

  @Patch('sections/:id')
  @Replies(ensembleSchema)
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: sectionChanges }) changes: SectionChanges,
  ): Promise<Ensemble> {
    return this.lineUp.change(me, 'sections', id, changes);
  }

  @Get('sections/:id/uses')
  @Replies(useListSchema)
  uses(@Me() me: User, @Id() id: string): Promise<UseList> {
    return this.lineUp.uses(me, 'sections', id);
  }

  @Delete('sections/:id')
  @Replies(ensembleSchema)
  remove(
    @Me() me: User,
    @Id() id: string,
    @Query({ schema: removalQuery }) query: RemovalQuery,
  ): Promise<Ensemble> {
    return this.lineUp.remove(me, 'sections', id, query.moveTo);
  }
}
