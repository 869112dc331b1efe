import { Body, Controller, Delete, Get, Patch, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  roleInput,
  removalQuery,
  roleChanges,
  useListSchema,
  type RoleInput,
  type RemovalQuery,
  type RoleChanges,
  type UseList,
} from '@ripieno/contract/ensembles/line-up-edits';
import { ensembleSchema, type Ensemble } from '@ripieno/contract/ensembles/schemas';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
import { LineUpService } from './line-up.service.ts';

@Controller()
export class RolesController {
  constructor(private readonly lineUp: LineUpService) {}

  @Post('ensembles/:id/roles')
  @Creates(ensembleSchema)
  add(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: roleInput }) input: RoleInput,
  ): Promise<Ensemble> {
    return this.lineUp.addRole(me, ensembleId, input);
  }

  @Patch('roles/:id')
  @Replies(ensembleSchema)
  change(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: roleChanges }) changes: RoleChanges,
  ): Promise<Ensemble> {
    return this.lineUp.change(me, 'roles', id, changes);
  }

  @Get('roles/:id/uses')
  @Replies(useListSchema)
  uses(@Me() me: User, @Id() id: string): Promise<UseList> {
    return this.lineUp.uses(me, 'roles', id);
  }

  @Delete('roles/:id')
  @Replies(ensembleSchema)
  remove(
    @Me() me: User,
    @Id() id: string,
    @Query({ schema: removalQuery }) query: RemovalQuery,
  ): Promise<Ensemble> {
    return this.lineUp.remove(me, 'roles', id, query.moveTo);
  }
}
