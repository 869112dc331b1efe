// Where each type of ensemble usually sits, as the conductor sees it.
import type { EnsembleType } from '../ensembles/terms.ts';
import { INSTRUMENTS_BY_FAMILY, type Instrument } from '../instruments/terms.ts';
import type { Layout } from './terms.ts';

/** Every part of an instrument, or one numbered part, which then takes precedence. */
export type Desk = Instrument | `${Instrument} ${number}`;
/** Desks from front to back, in one slice of a tier. */
type Wedge = readonly Desk[];
/** Wedges from left to right, over as many rows as they need. */
type Tier = readonly Wedge[];

interface Custom {
  layout: Layout;
  /** From front to back. */
  tiers: readonly Tier[];
  /** A tier of up to this many players stays in one row. */
  oneRowUpTo?: number;
}

const FLUTES: Wedge = ['piccolo', 'flute', 'alto_flute', 'bass_flute', 'recorder'];
const OBOES: Wedge = ['oboe', 'english_horn'];
const BASSOONS: Wedge = ['bassoon', 'contrabassoon'];
const CLARINETS: Wedge = ['clarinet 1', 'eb_clarinet', 'clarinet'];
const LOW_CLARINETS: Wedge = [
  'basset_horn',
  'alto_clarinet',
  'bass_clarinet',
  'contrabass_clarinet',
];
const SAXES: Wedge = ['soprano_sax', 'alto_sax', 'tenor_sax', 'baritone_sax', 'bass_sax'];
const HORNS: Wedge = ['horn', 'tenor_horn'];
const TRUMPETS: Wedge = ['soprano_cornet', 'solo_cornet', 'repiano_cornet', 'cornet', 'trumpet'];
const TROMBONES: Wedge = ['trombone', 'bass_trombone'];
const EUPHONIUMS: Wedge = ['baritone', 'euphonium'];
const BASSES: Wedge = ['tuba', 'double_bass', 'bass_guitar'];
const PERCUSSION: Wedge = ['mallets', 'percussion', 'drum_set', 'timpani'];
const KEYS: Wedge = ['harp', ...INSTRUMENTS_BY_FAMILY.keyboard];

export const CUSTOMS: Record<EnsembleType, Custom> = {
  orchestra: {
    layout: 'semicircle',
    tiers: [
      [['violin 1'], ['violin'], ['viola', 'viol'], ['cello', 'double_bass']],
      // The four principals meet in the middle.
      [[...FLUTES, 'flute 1'], OBOES],
      [[...LOW_CLARINETS, 'eb_clarinet', 'clarinet', 'clarinet 1'], BASSOONS, SAXES],
      [['horn 4', 'horn 3', 'horn 2', ...HORNS], TRUMPETS, TROMBONES, [...EUPHONIUMS, 'tuba']],
      [KEYS, PERCUSSION],
    ],
  },
  wind_band: {
    layout: 'semicircle',
    tiers: [
      [CLARINETS, [...OBOES, ...BASSOONS, ...LOW_CLARINETS], [...FLUTES, ...SAXES]],
      [HORNS, [...TRUMPETS, 'flugelhorn'], TROMBONES, [...EUPHONIUMS, ...BASSES]],
      [KEYS, PERCUSSION],
    ],
  },
  fanfare: {
    layout: 'semicircle',
    tiers: [
      [['flugelhorn'], HORNS, SAXES],
      [TRUMPETS, TROMBONES, BASSES, EUPHONIUMS],
      [KEYS, PERCUSSION],
    ],
  },
  brass_band: {
    layout: 'semicircle',
    oneRowUpTo: 22,
    tiers: [
      [['solo_cornet', 'cornet 1'], ['flugelhorn'], HORNS, ['baritone 2', ...EUPHONIUMS]],
      [
        ['soprano_cornet', 'repiano_cornet', 'cornet'],
        BASSES,
        ['bass_trombone', 'trombone', 'trombone 1'],
      ],
      [PERCUSSION],
    ],
  },
  big_band: {
    layout: 'lines',
    oneRowUpTo: 12,
    // The rhythm section is on the left, and the lead players sit behind one another.
    tiers: [
      [['vocals'], KEYS, ['tenor_sax 1', 'alto_sax 2', ...SAXES]],
      [['guitar'], PERCUSSION, ['trombone 2', ...TROMBONES]],
      [BASSES, ['trumpet 2', ...TRUMPETS]],
    ],
  },
  choir: {
    layout: 'lines',
    tiers: [
      [KEYS],
      [['soprano', 'mezzo_soprano'], ['alto'], ['tenor'], ['baritone_voice', 'bass']],
    ],
  },
  custom: { layout: 'semicircle', tiers: [] },
};

/** On the march, from the front rank: slides need room, and the drums must reach both ends. */
export const MARCHING_ORDER: Wedge = [
  TROMBONES,
  BASSES,
  EUPHONIUMS,
  HORNS,
  ['flugelhorn'] as const,
  TRUMPETS,
  PERCUSSION,
  SAXES,
  BASSOONS,
  LOW_CLARINETS,
  CLARINETS,
  OBOES,
  FLUTES,
].flat();
