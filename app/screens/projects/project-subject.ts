import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import type { Project } from '@ripieno/contract/schedule/projects';
import type { ScreenParams } from '../../navigation/route-table.ts';

/** What every tab of a project is given. */
export interface ProjectSubject {
  project: Project;
  ensemble: Ensemble;
  /** The screen's URL, which holds what each tab has selected. */
  params: ScreenParams['Project'];
  setParams(params: Partial<ScreenParams['Project']>): void;
}
