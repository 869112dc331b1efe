import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  candidateListSchema,
  decisionInput,
  offersInput,
  ownSubstitutionsSchema,
  substitutionInput,
  substitutionSchema,
  type CandidateList,
  type OffersInput,
  type OwnSubstitutions,
  type Substitution,
  type SubstitutionInput,
} from '@ripieno/contract/substitutions/schemas';
import { ConfirmedOnly, Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies, RepliesEmpty } from '../platform/http/decorators.ts';
import { SubstitutionsService } from './substitutions.service.ts';
import { TerminationsService } from './terminations.service.ts';

@Controller()
export class SubstitutionsController {
  constructor(
    private readonly substitutions: SubstitutionsService,
    private readonly terminations: TerminationsService,
  ) {}

  @Get('roles/:id/candidates')
  @Replies(candidateListSchema)
  listCandidates(@Me() me: User, @Id() roleId: string): Promise<CandidateList> {
    return this.substitutions.listCandidates(me, roleId);
  }

  @Get('me/substitutions')
  @MusiciansOnly()
  @Replies(ownSubstitutionsSchema)
  listOwnSubstitutions(@Me() me: User): Promise<OwnSubstitutions> {
    return this.substitutions.listOwnSubstitutions(me);
  }

  @Post('substitutions')
  @ConfirmedOnly()
  @Creates(substitutionSchema)
  createSubstitution(
    @Me() me: User,
    @Body({ schema: substitutionInput }) input: SubstitutionInput,
  ): Promise<Substitution> {
    return this.substitutions.createSubstitution(me, input);
  }

  @Get('substitutions/:id')
  @Replies(substitutionSchema)
  readSubstitution(@Me() me: User, @Id() id: string): Promise<Substitution> {
    return this.substitutions.readSubstitution(me, id);
  }

  @Post('substitutions/:id/offers')
  @ConfirmedOnly()
  @Replies(substitutionSchema)
  addOffers(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: offersInput }) { userIds }: OffersInput,
  ): Promise<Substitution> {
    return this.substitutions.addOffers(me, id, userIds);
  }

  @Post('substitutions/:id/approve')
  @ConfirmedOnly()
  @Replies(substitutionSchema)
  approveOffers(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: decisionInput }) { userIds }: OffersInput,
  ): Promise<Substitution> {
    return this.substitutions.approveOffers(me, id, userIds);
  }

  @Post('substitutions/:id/reject')
  @Replies(substitutionSchema)
  rejectOffers(
    @Me() me: User,
    @Id() id: string,
    @Body({ schema: decisionInput }) { userIds }: OffersInput,
  ): Promise<Substitution> {
    return this.substitutions.rejectOffers(me, id, userIds);
  }

  @Delete('substitutions/:id')
  @RepliesEmpty()
  withdrawSubstitution(@Me() me: User, @Id() id: string): Promise<void> {
    return this.terminations.withdrawSubstitution(me, id);
  }
}
