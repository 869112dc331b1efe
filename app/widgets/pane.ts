import { createContext } from 'react';

/** True in the detail half of a `Split`, where a screen has no back arrow and no page title. */
export const InDetailPane = createContext(false);

/** What the navigator has put around a screen. */
export const Surroundings = createContext({
  /** The tab bar or the sidebar leads here, so there is nothing to go back to. */
  topLevel: false,
  aboveTabBar: false,
});
