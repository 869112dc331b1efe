import type { PartName } from './readings.ts';
import type { Instrument } from './terms.ts';

export type ReadRole<Role> = PartName & { role: Role };

/**
 * Who takes a part by custom when no role has its instrument. Doublings such as piccolo or cor
 * anglais are left out, since each ensemble gives them to a different desk.
 */
const STAND_INS: Partial<Record<Instrument, readonly Instrument[]>> = {
  cornet: ['trumpet'],
  trumpet: ['cornet'],
  baritone: ['euphonium'],
  euphonium: ['baritone'],
  timpani: ['percussion'],
  mallets: ['percussion'],
  drum_set: ['percussion'],
  double_bass: ['bass_guitar'],
  bass_guitar: ['double_bass'],
  piano: ['keyboard'],
  keyboard: ['piano'],
  organ: ['keyboard', 'piano'],
  celesta: ['keyboard', 'piano'],
  harpsichord: ['keyboard', 'piano'],
};

/** Roles that state the part's key or clef come first; a role that states another never fits. */
function agreeing<Role>(
  roles: ReadRole<Role>[],
  part: PartName,
  on: 'key' | 'clef',
): ReadRole<Role>[] {
  if (!part[on]) return roles;
  const same = roles.filter(role => role[on] === part[on]);
  return same.length > 0 ? same : roles.filter(role => !role[on]);
}

/** The fanfare's small flugelhorn shares only its name with the others. */
function isSmallFlugelhorn({ instrument, key }: PartName): boolean {
  return instrument === 'flugelhorn' && key === 'Eb';
}

function atDesk<Role>(roles: ReadRole<Role>[], part: PartName): ReadRole<Role>[] {
  if (part.numbers.length === 0 && !part.solo) return roles;
  const named = roles.filter(
    role => (part.solo && role.solo) || role.numbers.some(number => part.numbers.includes(number)),
  );
  return named.length > 0 ? named : roles.filter(role => role.numbers.length === 0 && !role.solo);
}

/** Desks that go by two names: the last trombone is the bass, the first cornet the solo. */
function otherNames(part: PartName, lineUp: readonly PartName[]): PartName[] {
  const numbersOf = (instrument: Instrument): number[] =>
    lineUp.flatMap(role => (role.instrument === instrument ? role.numbers : []));
  const hasOwnRole = lineUp.some(role => role.instrument === part.instrument);
  const lastTrombone = Math.max(2, ...numbersOf('trombone'));
  switch (part.instrument) {
    case 'trombone':
      return part.numbers.includes(lastTrombone + 1)
        ? [{ instrument: 'bass_trombone', numbers: [] }]
        : [];
    case 'bass_trombone':
      return !hasOwnRole && lastTrombone > 2
        ? [{ instrument: 'trombone', numbers: [lastTrombone] }]
        : [];
    case 'cornet':
      return part.numbers.includes(1) && !numbersOf('cornet').includes(1)
        ? [{ instrument: 'solo_cornet', numbers: [] }]
        : [];
    case 'solo_cornet':
      return hasOwnRole ? [] : [{ instrument: 'cornet', numbers: [1] }];
    // The German Tenorhorn, in B♭, is the British baritone.
    case 'tenor_horn':
      return !hasOwnRole && part.key
        ? [{ ...part, instrument: part.key === 'Bb' ? 'baritone' : 'horn' }]
        : [];
    case 'baritone_voice':
      return hasOwnRole ? [] : [{ instrument: 'bass', numbers: [1] }];
    default:
      return [];
  }
}

/** The roles that play a part. A part without a number is for all of its instrument's roles. */
export function playersOf<Role>(part: PartName, lineUp: readonly ReadRole<Role>[]): Role[] {
  return [part, ...otherNames(part, lineUp)].flatMap(name => {
    const instrument = [name.instrument, ...(STAND_INS[name.instrument] ?? [])].find(id =>
      lineUp.some(role => role.instrument === id),
    );
    const section = lineUp.filter(
      role => role.instrument === instrument && isSmallFlugelhorn(role) === isSmallFlugelhorn(name),
    );
    return agreeing(agreeing(atDesk(section, name), name, 'key'), name, 'clef').map(
      ({ role }) => role,
    );
  });
}
