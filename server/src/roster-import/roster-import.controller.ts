import { buffer } from 'node:stream/consumers';
import { Body, Controller, Post, Req } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import {
  openedListSchema,
  pastedListInput,
  type OpenedList,
  type PastedListInput,
} from '@ripieno/contract/roster-import/schemas';
import type { FastifyRequest } from 'fastify';
import { receiveFile, TakesFile } from '../files/receive-file.ts';
import { ConfirmedOnly, Me } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { ListReader } from './list-reader.ts';
import { openText } from './open-list.ts';
import { RosterImportService } from './roster-import.service.ts';

@Controller('ensembles/:id/member-list')
export class RosterImportController {
  constructor(
    private readonly lists: RosterImportService,
    private readonly reader: ListReader,
  ) {}

  @Post('file')
  @ConfirmedOnly()
  @TakesFile()
  @Replies(openedListSchema)
  file(
    @Me() me: User,
    @Id() ensembleId: string,
    @Req() request: FastifyRequest,
  ): Promise<OpenedList> {
    return this.lists.open(me, ensembleId, () =>
      receiveFile(request, PEOPLE_LIMITS.listMegabytes * MEGABYTE, ({ content }) =>
        buffer(content).then(bytes => this.reader.readFile(bytes)),
      ),
    );
  }

  @Post('text')
  @ConfirmedOnly()
  @Replies(openedListSchema)
  text(
    @Me() me: User,
    @Id() ensembleId: string,
    @Body({ schema: pastedListInput }) input: PastedListInput,
  ): Promise<OpenedList> {
    return this.lists.open(me, ensembleId, () => openText(input.text));
  }
}
