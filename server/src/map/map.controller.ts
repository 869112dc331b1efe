import { Controller, Get, Query } from '@nestjs/common';
import type { User } from '@ripieno/contract/accounts/schemas';
import {
  mapPinsSchema,
  mapQuery,
  mapSettingsSchema,
  nearbyPageSchema,
  nearbyQuery,
  type MapPins,
  type MapQuery,
  type MapSettings,
  type NearbyPage,
  type NearbyQuery,
} from '@ripieno/contract/places/map';
import { Me } from '../platform/auth/auth.guard.ts';
import { Replies } from '../platform/http/decorators.ts';
import { MapService } from './map.service.ts';

@Controller('map')
export class MapController {
  constructor(private readonly map: MapService) {}

  @Get()
  @Replies(mapPinsSchema)
  pins(@Me() me: User, @Query({ schema: mapQuery }) query: MapQuery): Promise<MapPins> {
    return this.map.pins(me, query);
  }

  @Get('nearby')
  @Replies(nearbyPageSchema)
  nearby(@Me() me: User, @Query({ schema: nearbyQuery }) query: NearbyQuery): Promise<NearbyPage> {
    return this.map.nearby(me, query);
  }

  @Get('settings')
  @Replies(mapSettingsSchema)
  settings(): MapSettings {
    return this.map.readSettings();
  }
}
