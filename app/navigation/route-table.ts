import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Each area adds its screens from its `routes.ts`. Params live in the URL, so they are strings. */
export interface ScreenParams {
  NotFound: undefined;
}

export type ScreenName = keyof ScreenParams;

type ParamList = { [Name in ScreenName]: ScreenParams[Name] };

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ParamList, Name>;

/** Who is using the app. Each has a set of screens, and `open` ones belong to all three. */
export type Visitor = 'signedOut' | 'unconfirmed' | 'signedIn';

export interface RouteOptions {
  /** The URL below `/app/`, such as `events/:eventId`. Other params go in the query string. */
  path: string;
  /** `signedIn` unless given. */
  access?: Visitor | 'open';
  modal?: boolean;
  /** The tab or sidebar entry that it belongs to, and where Back leads after a link. Else Home. */
  under?: ScreenName;
}

export type RouteTable = {
  [Name in ScreenName]?: RouteOptions & {
    load(): Promise<{ default: ComponentType<ScreenProps<Name>> }>;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    interface RootParamList extends ScreenParams {}
  }
}
