import type { Session, User } from '@ripieno/contract/accounts/schemas';
import { createContext, type ReactNode, useMemo, useState, useSyncExternalStore } from 'react';
import { type Api, createApi } from '../services/api.ts';
import type { SessionKeeper, SessionState } from '../services/session-keeper.ts';
import { useRequiredContext } from './required-context.ts';

interface SessionActions {
  api: Api;
  /** For the routes that need no sign-in. The only token it sends is a suspended account's ticket. */
  openApi: Api;
  begin(session: Session): Promise<void>;
  setUser(user: User): void;
  signOut(): Promise<void>;
  closeAsDeleted(): Promise<void>;
}

const SessionContext = createContext<(SessionState & SessionActions) | null>(null);

interface Props {
  keeper: SessionKeeper;
  children: ReactNode;
}

export function SessionProvider({ keeper, children }: Props): ReactNode {
  const state = useSyncExternalStore(keeper.subscribe, keeper.snapshot);
  const actions = useMemo((): SessionActions => {
    const { send, sendOpen, begin, setUser, signOut, closeAsDeleted } = keeper;
    return {
      api: createApi(send),
      openApi: createApi(sendOpen),
      begin,
      setUser,
      signOut,
      closeAsDeleted,
    };
  }, [keeper]);
  const session = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): SessionState & SessionActions {
  return useRequiredContext(SessionContext, 'DataProviders');
}

export function useApi(): Api {
  return useSession().api;
}

/** For signed-in screens. One that is sliding away after a sign-out keeps its last user. */
export function useUser(): User {
  const { user } = useSession();
  const [last, setLast] = useState(user);
  if (user && user !== last) setLast(user);
  const known = user ?? last;
  if (!known) throw new Error('This screen needs a signed-in user.');
  return known;
}

/** The user's id once the whole API is open to them, which excludes the confirmation step. */
export function useAdmittedUserId(): string | null {
  const { user } = useSession();
  return user && !user.mustConfirm ? user.id : null;
}
