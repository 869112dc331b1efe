import { useWindowDimensions } from 'react-native';
import { useFrozenWhileUnsaved } from '../../widgets/fields/use-unsaved-guard.ts';

const ROOMY_FROM = 1200;

/** Whether an event's header holds all its actions. Otherwise they follow the tabs' content. */
export function useRoomyHeader(): boolean {
  return useFrozenWhileUnsaved(useWindowDimensions().width >= ROOMY_FROM);
}
