import type { TFunction } from 'i18next';
import { joinFacts } from './facts.ts';

/** Rounded places cannot tell shorter distances apart. */
const CLOSE_KM = 5;

/** Such as "Lyon · 12 km". */
export function whereabouts(
  { city, distanceKm: km }: { city: string; distanceKm: number | null },
  t: TFunction<'places'>,
): string {
  if (km === null) return city;
  return joinFacts(
    city,
    km < CLOSE_KM ? t('nearby.close', { km: CLOSE_KM }) : t('nearby.distance', { km }),
  );
}
