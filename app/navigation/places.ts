import type { User } from '@ripieno/contract/accounts/schemas';
import { useSession } from '../contexts/session.tsx';
import type common from '../locales/en/common.json';
import { useUnreadMessageCount } from '../model/unread.ts';
import type { GlyphProps } from '../services/device.ts';
import type { ScreenName } from './route-table.ts';

/** A screen that the tab bar, the sidebar or the overflow menu leads to. */
export interface Place {
  /** Its label is `places.<name>` in common.json. */
  name: ScreenName & keyof typeof common.places;
  icon: GlyphProps['name'];
  /** On a phone, all but tabs are in the overflow menu. `foot` is the bottom of the sidebar. */
  spot: 'tab' | 'side' | 'foot';
  /** Shown to this kind of account alone. */
  only?: User['kind'] | 'moderator';
  /** It can show all ensembles at once. */
  spansEnsembles?: boolean;
  /** A hook giving the number of things that wait there. */
  useBadge?(): number;
}

/** The app opens at the first that the user has. */
const PLACES: readonly Place[] = [
  { name: 'Home', icon: 'calendar-month', spot: 'tab', only: 'musician', spansEnsembles: true },
  {
    name: 'Projects',
    icon: 'folder-music-outline',
    spot: 'tab',
    only: 'musician',
    spansEnsembles: true,
  },
  { name: 'Parts', icon: 'music-clef-treble', spot: 'tab', only: 'musician', spansEnsembles: true },
  {
    name: 'Inbox',
    icon: 'email-outline',
    spot: 'tab',
    only: 'musician',
    useBadge: useUnreadMessageCount,
  },
  { name: 'Network', icon: 'map-marker-radius-outline', spot: 'tab', only: 'musician' },
  { name: 'Feed', icon: 'newspaper-variant-outline', spot: 'tab', only: 'audience' },
  { name: 'Map', icon: 'map-marker-radius-outline', spot: 'tab', only: 'audience' },
  { name: 'Account', icon: 'account-circle-outline', spot: 'tab', only: 'audience' },
  { name: 'Members', icon: 'account-group-outline', spot: 'side', only: 'musician' },
  { name: 'Library', icon: 'bookshelf', spot: 'side', only: 'musician' },
  { name: 'Moderation', icon: 'shield-check-outline', spot: 'side', only: 'moderator' },
  { name: 'Settings', icon: 'cog-outline', spot: 'side', only: 'musician' },
  { name: 'Account', icon: 'account-circle-outline', spot: 'foot', only: 'musician' },
];

function placesOf(user: User | null): Place[] {
  return PLACES.filter(
    ({ only }) => !only || only === user?.kind || (only === 'moderator' && user?.isModerator),
  );
}

/** True for a tab or sidebar entry that musicians have and audience accounts lack. */
export function isMusicianOnly(name: ScreenName): boolean {
  const entries = PLACES.filter(place => place.name === name);
  return entries.length > 0 && entries.every(({ only }) => only === 'musician');
}

export function tabsOf(user: User | null): Place[] {
  return placesOf(user).filter(({ spot }) => spot === 'tab');
}

export function usePlaces(): Place[] {
  return placesOf(useSession().user);
}
