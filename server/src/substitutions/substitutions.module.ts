import { Module } from '@nestjs/common';
import { OfferPagesController } from './offer-pages.controller.ts';
import { OfferPagesService } from './offer-pages.service.ts';
import { OffersController } from './offers.controller.ts';
import { OffersService } from './offers.service.ts';
import { SubstitutionNotifier } from './substitution-notifier.ts';
import { SubstitutionsController } from './substitutions.controller.ts';
import { SubstitutionsService } from './substitutions.service.ts';
import { TerminationsService } from './terminations.service.ts';

@Module({
  controllers: [SubstitutionsController, OffersController, OfferPagesController],
  providers: [
    SubstitutionsService,
    OffersService,
    OfferPagesService,
    TerminationsService,
    SubstitutionNotifier,
  ],
  exports: [TerminationsService],
})
export class SubstitutionsModule {}
