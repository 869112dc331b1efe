import { INSTRUMENTS, type Instrument } from '@ripieno/contract/instruments/terms';
import { playedOn } from '@ripieno/contract/places/terms';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import type { SelectOption } from '../Select.tsx';

/** Every instrument and voice that a person can play, by family. */
export function useInstrumentOptions(): SelectOption<Instrument>[] {
  const names = useInstrumentNames();
  return INSTRUMENTS.filter(instrument => playedOn(instrument) === instrument).map(value => ({
    value,
    label: names.name(value),
    group: names.family(value),
  }));
}
