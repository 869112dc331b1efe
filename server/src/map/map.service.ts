import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  MapPins,
  MapQuery,
  MapSettings,
  NearbyPage,
  NearbyQuery,
} from '@ripieno/contract/places/map';
import { PLACE_LIMITS } from '@ripieno/contract/places/terms';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { gatherPins, listNearby } from './map.queries.ts';

@Injectable()
export class MapService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async pins(me: User, query: MapQuery): Promise<MapPins> {
    const limit = PLACE_LIMITS.pins;
    const pins = await gatherPins(this.db, me, query, this.clock.now(), limit + 1);
    if (pins.length > limit) throw new Refusal('too_many_pins', { limit });
    return { pins };
  }

  async nearby(me: User, query: NearbyQuery): Promise<NearbyPage> {
    const length = PLACE_LIMITS.pageLength;
    const found = await listNearby(this.db, me, query, this.clock.now(), length + 1);
    return {
      results: found.slice(0, length),
      nextOffset: found.length > length ? (query.offset ?? 0) + length : null,
    };
  }

  readSettings(): MapSettings {
    const { MAP_TILES_URL: url, MAP_TILES_CREDIT: credit } = this.settings;
    return { tiles: url ? { url, credit } : null };
  }
}
