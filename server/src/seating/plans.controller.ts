import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  filledPlanSchema,
  newPlanInput,
  planInput,
  planListSchema,
  planSchema,
  type FilledPlan,
  type NewPlanInput,
  type Plan,
  type PlanInput,
  type PlanList,
} from '@ripieno/contract/seating/schemas';
import { Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { PlansService } from './plans.service.ts';

@Controller()
export class PlansController {
  constructor(private readonly plans: PlansService) {}

  @Get('ensembles/:id/seating')
  @Replies(planListSchema)
  list(@Me() me: User, @Id() ensembleId: string): Promise<PlanList> {
    return this.plans.list(me, ensembleId);
  }

  @Post('projects/:id/seating')
  @Creates(planSchema)
  create(
    @Me() me: User,
    @Id() projectId: string,
    @Body({ schema: newPlanInput }) input: NewPlanInput,
  ): Promise<Plan> {
    return this.plans.create(me, projectId, input);
  }

  @Put('seating/:id')
  @Replies(planSchema)
  save(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: planInput }) input: PlanInput,
  ): Promise<Plan> {
    return this.plans.save(me, id, input);
  }

  @Post('seating/:id/autofill')
  @Replies(filledPlanSchema)
  autoFill(@Me() me: User, @Id() id: string): Promise<FilledPlan> {
    return this.plans.autoFill(me, id);
  }

  @Delete('seating/:id')
  @RepliesEmpty()
  remove(@Me() me: User, @Id() id: string): Promise<void> {
    return this.plans.remove(me, id);
  }
}
