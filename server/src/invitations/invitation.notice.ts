import { LIMITS } from '@ripieno/contract/limits';
import { screenPath } from '@ripieno/contract/screen-paths';
import { announceMembers } from '../ensembles/stewardship.ts';
import { defineNotice } from '../platform/notices/notice.ts';
import { hashToken } from '../platform/tokens.ts';
import { findByLink } from './invitations.queries.ts';
import { markUndelivered } from './inviting.queries.ts';

export const invitationNotice = defineNotice<{ token: string; tokenHash?: string }>({
  name: 'invitation',
  category: 'invitations',
  withoutSecrets: ({ token }) => ({ token: '', tokenHash: hashToken(token) }),
  async compose({ token, tokenHash = hashToken(token) }, { sql, t, now, links }) {
    const invitation = await findByLink(sql, tokenHash, now);
    if (!invitation) return null;
    const { ensembleName: ensemble, inviterName, roleName, status } = invitation;
    const facts = [
      { label: t('ensembles:invitation.role'), value: roleName ?? '' },
      {
        label: t('ensembles:export.columns.status'),
        value: status === 'permanent' ? '' : t(`ensembles:export.statuses.${status}`),
      },
    ];
    return {
      subject: t('ensembles:invitation.subject', { ensemble }),
      heading: t('ensembles:invitation.heading', { ensemble }),
      paragraphs: [
        t('ensembles:invitation.text', { ensemble, inviter: inviterName ?? ensemble }),
        t('ensembles:invitation.noInstall'),
      ],
      facts: facts.filter(({ value }) => value),
      buttons: [
        { label: t('ensembles:invitation.open'), url: links.screen(screenPath.invitation(token)) },
      ],
      footnote: t('ensembles:invitation.footnote', { days: LIMITS.invitationDays }),
      // Not the link, which proves the mailbox and so must travel by mail alone.
      path: screenPath.home(),
    };
  },
  async onUndeliverable({ token }, { sql }) {
    for (const ensembleId of await markUndelivered(sql, token))
      await announceMembers(sql, ensembleId);
  },
});
