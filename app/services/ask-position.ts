import { MINUTE, SECOND } from '@ripieno/contract/durations';
import { roundPoint, type Point } from '@ripieno/contract/places/points';

/** What a browser's and a phone's geolocation have in common. */
interface Locator {
  getCurrentPosition(
    found: (position: { coords: { latitude: number; longitude: number } }) => void,
    failed: () => void,
    options: { timeout: number; maximumAge: number },
  ): void;
}

/** Rounds at once, so that the exact place reaches no screen, cache or request. */
export function askPosition(locator: Locator): Promise<Point | null> {
  return new Promise(resolve =>
    locator.getCurrentPosition(
      ({ coords }) => resolve(roundPoint({ lat: coords.latitude, lng: coords.longitude })),
      () => resolve(null),
      { timeout: 15 * SECOND, maximumAge: 10 * MINUTE },
    ),
  );
}
