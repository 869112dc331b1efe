import { DAY } from '@ripieno/contract/durations';
import type { NotificationCategory } from '@ripieno/contract/notifications';
import type { Signer } from '../tokens.ts';
import type { LetterButton, LetterContext, Notice } from './notice.ts';

const PURPOSE = 'unsubscribe';
const LINK_LIFE = 365 * DAY;

interface Subscription {
  userId: string;
  category: NotificationCategory;
}

/** None for mail that always goes, or for an address without an account. */
export async function unsubscribeLink(
  { category, always }: Notice<unknown>,
  { recipient: { userId }, signer, links, now, t }: LetterContext,
): Promise<LetterButton | undefined> {
  if (!userId || always || category === 'account') return undefined;
  const claims: Subscription = { userId, category };
  const token = await signer.sign(PURPOSE, claims, new Date(now.getTime() + LINK_LIFE));
  return {
    label: t(`accounts:unsubscribe.stop.${category}`),
    url: links.route(`/unsubscribe/${token}`),
  };
}

export function readUnsubscribeToken(
  signer: Signer,
  token: string,
): Promise<Subscription | undefined> {
  return signer.verify(PURPOSE, token);
}
