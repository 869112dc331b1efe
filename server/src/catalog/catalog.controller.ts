import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  catalogMatchesSchema,
  catalogQuery,
  pieceNameInput,
  type CatalogMatches,
  type CatalogQuery,
  type PieceName,
} from '@ripieno/contract/music/catalog';
import {
  libraryPieceInput,
  pieceSchema,
  type LibraryPieceInput,
  type Piece,
} from '@ripieno/contract/music/pieces';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Creates, Id, Replies } from '../platform/http/decorators.ts';
import { CatalogService } from './catalog.service.ts';

@Controller('ensembles/:id')
export class CatalogController {
  constructor(private readonly catalog: CatalogService) {}

  @Get('catalog')
  @Replies(catalogMatchesSchema)
  search(
    @Me() me: User,
    @Id() ensembleId: string,
    @Query({ schema: catalogQuery }) query: CatalogQuery,
  ): Promise<CatalogMatches> {
    return this.catalog.search(me, ensembleId, query.q);
  }

  @Get('catalog/near-matches')
  @Replies(catalogMatchesSchema)
  nearMatches(
    @Me() me: User,
    @Id() ensembleId: string,
    @Query({ schema: pieceNameInput }) name: PieceName,
  ): Promise<CatalogMatches> {
    return this.catalog.nearMatches(me, ensembleId, name);
  }

  @Post('pieces')
  @Creates(pieceSchema)
  take(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: libraryPieceInput }) input: LibraryPieceInput,
  ): Promise<Piece> {
    return this.catalog.take(me, ensembleId, input.catalogPieceId);
  }

  @Post('submissions')
  @ConfirmedOnly()
  @Creates(pieceSchema)
  submit(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: pieceNameInput }) name: PieceName,
  ): Promise<Piece> {
    return this.catalog.submit(me, ensembleId, name);
  }
}
