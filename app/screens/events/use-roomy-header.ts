import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 1200;

/** Whether an event's header holds all its actions. Otherwise they follow the tabs' content. */
export function useRoomyHeader(): boolean {
  return useWindowDimensions().width >= ROOMY_FROM;
}
