import { inLanguage, instrumentName } from '../instruments/names.ts';
import type { Instrument } from '../instruments/terms.ts';
import type { Language } from '../languages.ts';
import { ROLE_NAMES, SECTION_NAMES } from './line-ups-names.ts';
import type { EnsembleType } from './terms.ts';

type Name = Instrument | keyof typeof ROLE_NAMES;
/** One role, or a name with the numbers of its roles. */
type Roles = Name | [Name, ...number[]];
type LineUp = Partial<Record<keyof typeof SECTION_NAMES, readonly Roles[]>>;

const BAND_BASSES: readonly Roles[] = ['ebBass', 'bbBass'];
const BAND_PERCUSSION: readonly Roles[] = ['timpani', ['percussion', 1, 2], 'mallets', 'drum_set'];

const LINE_UPS: Record<EnsembleType, LineUp> = {
  orchestra: {
    firstViolins: [['violin', 1]],
    secondViolins: [['violin', 2]],
    violas: ['viola'],
    cellos: ['cello'],
    doubleBasses: ['double_bass'],
    woodwind: [
      ['flute', 1, 2],
      ['oboe', 1, 2],
      ['clarinet', 1, 2],
      ['bassoon', 1, 2],
    ],
    brass: [['horn', 1, 2, 3, 4], ['trumpet', 1, 2], ['trombone', 1, 2], 'bass_trombone', 'tuba'],
    percussion: ['timpani', 'percussion'],
    harpAndKeys: ['harp', 'piano'],
    conductor: ['conductor'],
  },
  wind_band: {
    flutes: ['piccolo', ['flute', 1, 2]],
    doubleReeds: [
      ['oboe', 1, 2],
      ['bassoon', 1, 2],
    ],
    clarinets: ['eb_clarinet', ['clarinet', 1, 2, 3], 'bass_clarinet'],
    saxophones: [['alto_sax', 1, 2], 'tenor_sax', 'baritone_sax'],
    horns: [['horn', 1, 2, 3, 4]],
    trumpets: [['trumpet', 1, 2, 3]],
    lowBrass: [['trombone', 1, 2], 'bass_trombone', 'euphonium', 'tuba', 'double_bass'],
    percussion: BAND_PERCUSSION,
    conductor: ['conductor'],
  },
  fanfare: {
    flugelhorns: ['ebFlugelhorn', 'soloFlugelhorn', ['flugelhorn', 1, 2, 3]],
    saxophones: ['soprano_sax', ['alto_sax', 1, 2], 'tenor_sax', 'baritone_sax'],
    horns: [['horn', 1, 2, 3, 4]],
    trumpets: [['trumpet', 1, 2, 3]],
    trombones: [['trombone', 1, 2], 'bass_trombone'],
    euphoniums: [['baritone', 1, 2], 'euphonium'],
    basses: BAND_BASSES,
    percussion: BAND_PERCUSSION,
    conductor: ['conductor'],
  },
  brass_band: {
    cornets: ['soprano_cornet', 'solo_cornet', 'repiano_cornet', ['cornet', 2, 3]],
    flugelAndHorns: ['flugelhorn', 'soloHorn', ['bandHorn', 1, 2]],
    euphoniums: [['baritone', 1, 2], 'euphonium'],
    trombones: [['trombone', 1, 2], 'bass_trombone'],
    basses: BAND_BASSES,
    percussion: BAND_PERCUSSION,
    conductor: ['conductor'],
  },
  big_band: {
    saxophones: [['alto_sax', 1, 2], ['tenor_sax', 1, 2], 'baritone_sax'],
    trombones: [['trombone', 1, 2, 3], 'bass_trombone'],
    trumpets: [['trumpet', 1, 2, 3, 4]],
    rhythm: ['piano', 'guitar', 'bass', 'drums'],
    vocals: ['vocals'],
    conductor: ['conductor'],
  },
  choir: {
    sopranos: [['soprano', 1, 2]],
    altos: [['alto', 1, 2]],
    tenors: [['tenor', 1, 2]],
    bassVoices: [['bass', 1, 2]],
    accompaniment: ['piano'],
    conductor: ['choirmaster'],
  },
  custom: {
    musicians: ['musician'],
    conductor: ['conductor'],
  },
};

function hasOwnName(name: Name): name is keyof typeof ROLE_NAMES {
  return name in ROLE_NAMES;
}

function roleNames(roles: Roles, language: Language): string[] {
  const [name, ...numbers] = typeof roles === 'string' ? [roles] : roles;
  const text = hasOwnName(name)
    ? inLanguage(ROLE_NAMES[name], language)
    : instrumentName(name, language);
  return numbers.length === 0 ? [text] : numbers.map(number => `${text} ${number}`);
}

/** The sections and roles that a new ensemble starts with, in the order in which they are shown. */
export function startingLineUp(
  type: EnsembleType,
  language: Language,
): { name: string; roles: string[] }[] {
  return Object.entries(LINE_UPS[type]).map(([section, roles]) => ({
    name: inLanguage(SECTION_NAMES[section as keyof LineUp], language),
    roles: roles.flatMap(entry => roleNames(entry, language)),
  }));
}
