import Geolocation from '@react-native-community/geolocation';
import type { Point } from '@ripieno/contract/places/points';
import { PermissionsAndroid, Platform } from 'react-native';
import { askPosition } from '../../app/services/ask-position.ts';

export async function locate(): Promise<Point | null> {
  // Left to itself on Android, the library asks for the precise location, which is never needed.
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  if (isAndroid) {
    const answer = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
    if (answer !== 'granted') return null;
  }
  return askPosition(Geolocation);
}
