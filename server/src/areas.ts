import { AccountsModule } from './accounts/accounts.module.ts';
import { EnsemblesModule } from './ensembles/ensembles.module.ts';
import { InvitationsModule } from './invitations/invitations.module.ts';

export const AREAS = [AccountsModule, EnsemblesModule, InvitationsModule];
