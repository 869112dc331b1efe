import type { EnsembleType } from '../ensembles/terms.ts';
import { instrumentMeant } from './ambiguous.ts';
import { isWhole, type Mention } from './mentions.ts';
import type { PartName } from './readings.ts';

/** Exports and uploads drop "♭" from a file name, which leaves "Clarinet in E" and "E Bass". */
function restoreFlatSign(mention: Mention, type: EnsembleType): Mention {
  const { name, details } = mention;
  if (type === 'brass_band' && name.text === 'ebass')
    return { ...mention, name: { ...name, meaning: 'tuba' }, details: { ...details, key: 'Eb' } };
  const isNatural = type === 'orchestra' && name.meaning !== 'clarinet';
  return details.key !== 'E' || isNatural || type === 'choir'
    ? mention
    : { ...mention, details: { ...details, key: 'Eb' } };
}

/** The part that a mention names in this type of ensemble, if that is clear. */
export function partOf(mention: Mention, type: EnsembleType): PartName | undefined {
  const { name, details } = restoreFlatSign(mention, type);
  // Saxophone parts never state a clef, so "Bari T.C." is the horn.
  const meaning = name.meaning === 'bari?' && details.clef ? 'baritone?' : name.meaning;
  const instrument = isWhole(meaning) ? undefined : instrumentMeant(meaning, details.key, type);
  if (!instrument) return undefined;
  const { solo, ...others } = details;
  return instrument === 'cornet' && solo
    ? { instrument: 'solo_cornet', ...others }
    : { instrument, ...details };
}
