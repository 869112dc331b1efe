import type { Language } from '../languages.ts';
import { inLanguage, instrumentName, type Translations } from './names.ts';
import type { Clef, Key, PartName } from './readings.ts';

const KEY_NAMES: Record<Key, Translations> = {
  C: ['C', 'ut', 'C', 'C', 'do'],
  Db: ['D♭', 'ré♭', 'Des', 'Des', 're♭'],
  D: ['D', 'ré', 'D', 'D', 're'],
  Eb: ['E♭', 'mi♭', 'Es', 'Es', 'mi♭'],
  E: ['E', 'mi', 'E', 'E', 'mi'],
  F: ['F', 'fa', 'F', 'F', 'fa'],
  G: ['G', 'sol', 'G', 'G', 'sol'],
  A: ['A', 'la', 'A', 'A', 'la'],
  Bb: ['B♭', 'si♭', 'B', 'Bes', 'si♭'],
};

const CLEF_NAMES: Record<Clef, Translations> = {
  treble: ['treble clef', 'clé de sol', 'Violinschlüssel', 'vioolsleutel', 'clave de sol'],
  bass: ['bass clef', 'clé de fa', 'Bassschlüssel', 'bassleutel', 'clave de fa'],
  tenor: ['tenor clef', 'clé d’ut', 'Tenorschlüssel', 'tenorsleutel', 'clave de do'],
};

function describe({ instrument, numbers, solo, key, clef }: PartName, language: Language): string {
  const notes = [
    solo && 'solo',
    // The notes that timpani are tuned to do not tell two editions apart.
    key && instrument !== 'timpani' && inLanguage(KEY_NAMES[key], language),
    clef && inLanguage(CLEF_NAMES[clef], language),
  ].filter(Boolean);
  const name = `${instrumentName(instrument, language)} ${numbers.join('/')}`.trim();
  return notes.length > 0 ? `${name} (${notes.join(', ')})` : name;
}

/** Tells a role's parts of one piece apart: "Euphonium (B♭, treble clef)". */
export function partLabel(parts: readonly PartName[], language: Language): string {
  return parts.map(part => describe(part, language)).join(' + ');
}
