import { Body, Controller, Get, Put } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { listingSchema, type Listing } from '@ripieno/contract/places/listings';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { ListingsService } from './listings.service.ts';

@Controller('ensembles/:id/listing')
export class ListingsController {
  constructor(private readonly listings: ListingsService) {}

  @Get()
  @Replies(listingSchema)
  read(@Me() me: User, @Id() ensembleId: string): Promise<Listing> {
    return this.listings.read(me, ensembleId);
  }

  @Put()
  @ConfirmedOnly()
  @Replies(listingSchema)
  save(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: listingSchema }) listing: Listing,
  ): Promise<Listing> {
    return this.listings.save(me, ensembleId, listing);
  }
}
