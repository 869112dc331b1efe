import { Body, Controller, Post } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  offlineSnapshotInput,
  offlineSnapshotSchema,
  type OfflineSnapshot,
  type OfflineSnapshotInput,
} from '@ripieno/contract/offline/snapshot';
import { Me } from '../platform/auth/auth.guard.ts';
import { Replies } from '../platform/http/decorators.ts';
import { OfflineService } from './offline.service.ts';

@Controller('me')
export class OfflineController {
  constructor(private readonly offline: OfflineService) {}

  /** Read-only. It is a POST because `fileKeys` can exceed the length limit of a URL. */
  @Post('offline-snapshot')
  @Replies(offlineSnapshotSchema)
  readSnapshot(
    @Me() me: User,
    @Body({ schema: offlineSnapshotInput }) { fileKeys }: OfflineSnapshotInput,
  ): Promise<OfflineSnapshot> {
    return this.offline.readSnapshot(me, fileKeys);
  }
}
