/** Every instrument and voice, by family and in score order. */
export const INSTRUMENTS_BY_FAMILY = {
  woodwind: [
    'piccolo',
    'flute',
    'alto_flute',
    'bass_flute',
    'recorder',
    'oboe',
    'english_horn',
    'bassoon',
    'contrabassoon',
    'eb_clarinet',
    'clarinet',
    'basset_horn',
    'alto_clarinet',
    'bass_clarinet',
    'contrabass_clarinet',
    'soprano_sax',
    'alto_sax',
    'tenor_sax',
    'baritone_sax',
    'bass_sax',
  ],
  brass: [
    'horn',
    'soprano_cornet',
    'solo_cornet',
    'repiano_cornet',
    'cornet',
    'trumpet',
    'flugelhorn',
    'tenor_horn',
    'baritone',
    'trombone',
    'bass_trombone',
    'euphonium',
    'tuba',
  ],
  percussion: ['timpani', 'percussion', 'mallets', 'drum_set'],
  keyboard: ['piano', 'keyboard', 'celesta', 'harpsichord', 'organ', 'accordion', 'continuo'],
  plucked: ['harp', 'guitar', 'bass_guitar', 'banjo', 'mandolin', 'lute'],
  voice: ['soprano', 'mezzo_soprano', 'alto', 'tenor', 'baritone_voice', 'bass', 'vocals'],
  strings: ['violin', 'viola', 'viol', 'cello', 'double_bass'],
  direction: ['conductor'],
} as const;

export type Family = keyof typeof INSTRUMENTS_BY_FAMILY;
export type Instrument = (typeof INSTRUMENTS_BY_FAMILY)[Family][number];

export const FAMILIES = Object.keys(INSTRUMENTS_BY_FAMILY) as Family[];
export const INSTRUMENTS: readonly Instrument[] = Object.values(INSTRUMENTS_BY_FAMILY).flat();

const FAMILY_OF = Object.fromEntries(
  FAMILIES.flatMap(family => INSTRUMENTS_BY_FAMILY[family].map(id => [id, family])),
) as Record<Instrument, Family>;

export function familyOf(instrument: Instrument): Family {
  return FAMILY_OF[instrument];
}
