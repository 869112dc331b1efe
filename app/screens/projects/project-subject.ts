import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ReactNode } from 'react';
import type { ScreenParams } from '../../navigation/route-table.ts';
import type { ScreenTab } from '../../widgets/TabbedScreen.tsx';

/** What every tab of a project is given. */
export interface ProjectSubject {
  project: Project;
  ensemble: Ensemble;
  /** The screen's URL, which holds what each tab has selected. */
  params: ScreenParams['Project'];
  setParams(params: Partial<ScreenParams['Project']>): void;
}

export interface ProjectTab extends ScreenTab {
  /** Fills the rest of a wide window. Without it, the tab's content takes the whole width. */
  beside?: ReactNode;
}
