import { useIsFocused } from '@react-navigation/native';
import {
  memo,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useDevice } from '../contexts/device.tsx';
import { useSession } from '../contexts/session.tsx';
import { useWide } from '../theme/use-wide.ts';
import { ConfirmProvider } from '../widgets/confirm.tsx';
import { Surroundings } from '../widgets/pane.ts';
import { Screen } from '../widgets/Screen.tsx';
import { Shimmer } from '../widgets/Shimmer.tsx';
import { visitorOf } from './access.ts';
import { IsHistoryOnly } from './HistoryEntry.tsx';
import { usePlaces } from './places.ts';
import type { ScreenName } from './route-table.ts';
import { ROUTES } from './routes.ts';
import { ScreenBoundary } from './ScreenBoundary.tsx';

interface HostProps {
  route: { name: string };
}

type Outcome = { Content?: ComponentType<HostProps>; error?: unknown };

const loaded = new Map<ScreenName, Outcome>();

// Not React.lazy, which holds a fallback on screen for 300 ms and never retries a failed load.
// Memoized, so that a change of focus does not render the screen again.
const LoadedScreen = memo(function LoadedScreen(props: HostProps): ReactNode {
  const name = props.route.name as ScreenName;
  const [{ Content, error }, setOutcome] = useState(loaded.get(name) ?? {});

  useEffect(() => {
    if (Content) return;
    ROUTES[name].load().then(
      module => {
        const outcome = { Content: module.default as ComponentType<HostProps> };
        loaded.set(name, outcome);
        setOutcome(outcome);
      },
      (reason: unknown) => setOutcome({ error: reason }),
    );
  }, [Content, name]);

  if (error) throw error;
  if (Content) return <Content {...props} />;
  return (
    <Screen title="" heading={false}>
      <Shimmer />
    </Screen>
  );
});

/** Fetches a route's screen when it is first opened, and gives it what every screen needs. */
export function ScreenHost(props: HostProps): ReactNode {
  const name = props.route.name as ScreenName;
  const { modal } = ROUTES[name];
  const device = useDevice();
  const { ScreenContainer } = device.views;
  const isFocused = useIsFocused();
  const wide = useWide();
  const signedIn = visitorOf(useSession().user) === 'signedIn';
  const topLevel = usePlaces().some(place => place.name === name && (wide || place.spot === 'tab'));
  const aboveTabBar = signedIn && !wide && !modal;
  const surroundings = useMemo(() => ({ topLevel, aboveTabBar }), [topLevel, aboveTabBar]);

  if (useContext(IsHistoryOnly)) return null;

  const content = (
    <ScreenBoundary onRetry={() => device.reload?.()}>
      <ConfirmProvider>
        <LoadedScreen {...props} />
      </ConfirmProvider>
    </ScreenBoundary>
  );

  return (
    <Surroundings value={surroundings}>
      {ScreenContainer ? (
        <ScreenContainer isActive={isFocused}>{content}</ScreenContainer>
      ) : (
        content
      )}
    </Surroundings>
  );
}
