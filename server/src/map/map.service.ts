import { Inject, Injectable } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import type {
  MapPins,
  MapQuery,
  MapSettings,
  NearbyPage,
  NearbyQuery,
  NearbyResult,
} from '@ripieno/contract/places/map';
import { boundsAround, roundedPointOf } from '@ripieno/contract/places/points';
import { NEARBY_KM, PLACE_LIMITS } from '@ripieno/contract/places/terms';
import { Database } from '../platform/database.ts';
import { Clock } from '../platform/ports.ts';
import { Refusal } from '../platform/refusal.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';
import { gatherPins, isBounded, listNearby } from './map.queries.ts';

@Injectable()
export class MapService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async pins(me: User, query: MapQuery): Promise<MapPins> {
    const limit = PLACE_LIMITS.pins;
    const pins = await gatherPins(this.db, me, query, this.clock.now());
    if (pins.length > limit) throw new Refusal('too_many_pins', { limit });
    return { pins };
  }

  async nearby(me: User, query: NearbyQuery): Promise<NearbyPage> {
    const length = PLACE_LIMITS.pageLength;
    const found =
      (await this.pageCloseBy(me, query)) ??
      (await listNearby(this.db, me, query, this.clock.now()));
    return {
      results: found.slice(0, length),
      nextOffset: found.length > length ? (query.offset ?? 0) + length : null,
    };
  }

  readSettings(): MapSettings {
    const { MAP_TILES_URL: url, MAP_TILES_CREDIT: credit } = this.settings;
    return { tiles: url ? { url, credit } : null };
  }

  /** Where the surroundings alone fill the page, the rest of the world need not be measured. */
  private async pageCloseBy(me: User, query: NearbyQuery): Promise<NearbyResult[] | undefined> {
    const from = roundedPointOf(query);
    if (!from || isBounded(query)) return undefined;
    const around = { ...query, ...boundsAround(from, NEARBY_KM) };
    const found = await listNearby(this.db, me, around, this.clock.now());
    const furthest = found[PLACE_LIMITS.pageLength]?.distanceKm ?? Infinity;
    return furthest < NEARBY_KM ? found : undefined;
  }
}
