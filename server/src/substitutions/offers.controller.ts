import { Body, Controller, Get, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  acceptanceInput,
  receivedOfferSchema,
  type AcceptanceInput,
  type ReceivedOffer,
} from '@ripieno/contract/substitutions/schemas';
import { Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { OffersService } from './offers.service.ts';

@Controller('substitution-offers/:id')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Get()
  @Replies(receivedOfferSchema)
  readOffer(@Me() me: User, @Id() offerId: string): Promise<ReceivedOffer> {
    return this.offers.readOffer({ offerId, userId: me.id });
  }

  @Post('accept')
  @MusiciansOnly()
  @Replies(receivedOfferSchema)
  acceptOffer(
    @Me() me: User,
    @Id() offerId: string,
    @Body({ schema: acceptanceInput }) input: AcceptanceInput,
  ): Promise<ReceivedOffer> {
    return this.offers.acceptOffer({ offerId, userId: me.id }, input, 'app');
  }

  @Post('decline')
  @Replies(receivedOfferSchema)
  declineOffer(@Me() me: User, @Id() offerId: string): Promise<ReceivedOffer> {
    return this.offers.declineOffer({ offerId, userId: me.id });
  }

  @Post('back-out')
  @Replies(receivedOfferSchema)
  retractAcceptance(@Me() me: User, @Id() offerId: string): Promise<ReceivedOffer> {
    return this.offers.retractAcceptance({ offerId, userId: me.id });
  }
}
