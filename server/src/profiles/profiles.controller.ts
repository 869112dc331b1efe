import { Body, Controller, Get, Patch } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  ownProfileSchema,
  profileInput,
  profileSchema,
  type OwnProfile,
  type Profile,
  type ProfileInput,
} from '@ripieno/contract/places/profiles';
import { Me, MusiciansOnly } from '../platform/auth/auth.guard.ts';
import { Id, Replies } from '../platform/http/decorators.ts';
import { ProfilesService } from './profiles.service.ts';

/** An audience account has a profile too, seen by nobody else: its city centres the map. */
@Controller()
export class ProfilesController {
  constructor(private readonly profiles: ProfilesService) {}

  @Get('me/profile')
  @Replies(ownProfileSchema)
  readOwn(@Me() me: User): Promise<OwnProfile> {
    return this.profiles.readOwn(me);
  }

  @Patch('me/profile')
  @Replies(ownProfileSchema)
  save(@Me() me: User, @Body({ schema: profileInput }) input: ProfileInput): Promise<OwnProfile> {
    return this.profiles.save(me, input);
  }

  @Get('users/:id/profile')
  @MusiciansOnly()
  @Replies(profileSchema)
  readProfile(@Me() me: User, @Id() id: string): Promise<Profile> {
    return this.profiles.readProfile(me, id);
  }
}
