import type { User } from '../accounts/schemas.ts';
import { ENSEMBLE_TYPES, type EnsembleType } from '../ensembles/terms.ts';
import type { MapFilter } from './map.ts';
import { ANNOUNCEMENT_KINDS, type AnnouncementKind, type MapType } from './terms.ts';

export interface MapScope {
  ensembleTypes: EnsembleType[];
  onlyRecruiting: boolean;
  announcementKinds: AnnouncementKind[];
}

/** What a filter leaves on the map. An audience account gets ensembles only, whatever it asks. */
export function mapScope(viewer: User['kind'], { type, instrument }: MapFilter): MapScope {
  const wants = (...types: MapType[]): boolean => !type || types.includes(type);
  return {
    ensembleTypes: ENSEMBLE_TYPES.filter(one => wants(one, 'ensembles', 'positions')),
    onlyRecruiting: type === 'positions' || !!instrument,
    announcementKinds: ANNOUNCEMENT_KINDS.filter(
      one => viewer === 'musician' && wants(one, 'announcements'),
    ),
  };
}
