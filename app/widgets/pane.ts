import { createContext } from 'react';

/** True in the detail half of a `Split`, where a screen has no back arrow and no page title. */
export const InDetailPane = createContext(false);

/** True in the screen of a tab, which has nothing to go back to and a tab bar below it. */
export const InTab = createContext(false);
