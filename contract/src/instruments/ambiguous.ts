import type { EnsembleType } from '../ensembles/terms.ts';
import type { Ambiguous } from './aliases.ts';
import type { Key } from './readings.ts';
import type { Instrument } from './terms.ts';

/** Null, or no entry at all, where players of that ensemble would have to ask as well. */
type Senses = Partial<Record<EnsembleType | 'elsewhere', Instrument | null>>;

const inBands = (sax: Instrument): Senses => ({ wind_band: sax, fanfare: sax, big_band: sax });
const ALTO: Senses = { ...inBands('alto_sax'), brass_band: 'tenor_horn', elsewhere: 'alto' };
const BASS: Senses = {
  choir: 'bass',
  custom: 'bass',
  orchestra: 'double_bass',
  big_band: 'bass_guitar',
  elsewhere: 'tuba',
};

const SENSES: Record<Ambiguous, Senses> = {
  'soprano?': { ...inBands('soprano_sax'), brass_band: 'soprano_cornet', elsewhere: 'soprano' },
  'alto?': { ...ALTO, orchestra: 'viola' },
  // A singer in German, a viola in Dutch.
  'alt?': { ...ALTO, orchestra: null },
  'tenor?': { ...inBands('tenor_sax'), brass_band: 'tenor_horn', elsewhere: 'tenor' },
  'baritone?': {
    choir: 'baritone_voice',
    big_band: 'baritone_sax',
    elsewhere: 'baritone',
  },
  'bari?': { choir: 'baritone_voice', brass_band: 'baritone', elsewhere: 'baritone_sax' },
  'bass?': BASS,
  // Also the initials of the baritone saxophone.
  'bs?': { ...BASS, big_band: null },
  // A keyboard in English, a double bass in German.
  'kb?': { big_band: null, choir: null, custom: null, elsewhere: 'double_bass' },
  // In other bands, more often the composer.
  'sousa?': { fanfare: 'tuba' },
  'contrabass?': { brass_band: 'tuba', fanfare: 'tuba', elsewhere: 'double_bass' },
  'horn?': { brass_band: 'tenor_horn', elsewhere: 'horn' },
  'trom?': { brass_band: 'trombone' },
  'cor?': { brass_band: null, choir: null, elsewhere: 'horn' },
  'drums?': { orchestra: 'percussion', elsewhere: 'drum_set' },
  'timbales?': { big_band: 'percussion', elsewhere: 'timpani' },
  'claviers?': {
    wind_band: 'mallets',
    fanfare: 'mallets',
    brass_band: 'mallets',
    orchestra: null,
    elsewhere: 'keyboard',
  },
  // Also Spanish for the harpsichord.
  'clave?': { orchestra: null, choir: null, custom: null, elsewhere: 'percussion' },
  'tb?': { big_band: 'trombone', fanfare: 'trombone' },
  'sax?': {},
  'unclear?': {},
};

/** Names whose key says which instrument is meant. */
const BY_KEY: Partial<Record<Instrument | Ambiguous, Partial<Record<Key, Instrument>>>> = {
  flute: { G: 'alto_flute' },
  clarinet: { Eb: 'eb_clarinet' },
  cornet: { Eb: 'soprano_cornet' },
  'horn?': { F: 'horn' },
  'cor?': { F: 'horn' },
  'baritone?': { Eb: 'baritone_sax' },
  'bari?': { Bb: 'baritone' },
  'bass?': { Eb: 'tuba', Bb: 'tuba' },
  'contrabass?': { Eb: 'tuba', Bb: 'tuba' },
};

function isAmbiguous(name: Instrument | Ambiguous): name is Ambiguous {
  return name in SENSES;
}

export function instrumentMeant(
  name: Instrument | Ambiguous,
  key: Key | undefined,
  type: EnsembleType,
): Instrument | undefined {
  // These have no tubas, so a key beside their bass is the piece's.
  const isPieceKey = name === 'bass?' && (type === 'choir' || type === 'big_band');
  const byKey = key && !isPieceKey && BY_KEY[name]?.[key];
  if (byKey) return byKey;
  if (!isAmbiguous(name)) return name;
  const senses = SENSES[name];
  return senses[type in senses ? type : 'elsewhere'] ?? undefined;
}
