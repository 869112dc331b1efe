import type { Instrument } from './terms.ts';

export type Key = 'C' | 'Db' | 'D' | 'Eb' | 'E' | 'F' | 'G' | 'A' | 'Bb';
export type Clef = 'treble' | 'bass' | 'tenor';

/** What the name of a role or a part says about one instrument. */
export interface PartName {
  instrument: Instrument;
  /** Ascending; empty when the name has none. */
  numbers: number[];
  solo?: true;
  key?: Key;
  clef?: Clef;
}

export type PartReading =
  /** Several parts when a file serves several instruments, as "Cello & Bass" does. */
  | { kind: 'part'; parts: PartName[] }
  /** A vocal score, which all these voices sing from. */
  | { kind: 'voices'; voices: Instrument[] }
  | { kind: 'score' }
  | { kind: 'unsure' };
