import { Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type { OwnProfile, Profile, ProfileInput } from '@ripieno/contract/places/profiles';
import { Files } from '../files/files.ts';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import {
  lockProfile,
  readOwnProfile,
  readProfile,
  replaceEntries,
  replaceInstruments,
  setPrivate,
  updateProfile,
} from './profiles.queries.ts';

@Injectable()
export class ProfilesService {
  constructor(
    private readonly db: Database,
    private readonly files: Files,
    private readonly clock: Clock,
  ) {}

  readOwn(me: User): Promise<OwnProfile> {
    return readOwnProfile(this.db, me.id);
  }

  readProfile(me: User, userId: string): Promise<Profile> {
    return readProfile(this.db, me.id, userId, this.clock.now());
  }

  save(me: User, input: ProfileInput): Promise<OwnProfile> {
    const { photoKey, isPrivate = me.isPrivate, instruments, entries } = input;
    return this.db.transaction(async tx => {
      const before = await lockProfile(tx, me.id);
      if (photoKey && photoKey !== before.photoKey)
        await this.files.attach(tx, { userId: me.id, fileKeys: [photoKey], kinds: ['image'] });
      await updateProfile(tx, me.id, input);
      if (isPrivate !== me.isPrivate) await setPrivate(tx, me.id, isPrivate);
      if (instruments) await replaceInstruments(tx, me.id, instruments);
      if (entries) await replaceEntries(tx, me.id, entries);
      return readOwnProfile(tx, me.id);
    });
  }
}
