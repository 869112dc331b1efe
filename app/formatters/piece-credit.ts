import type { PieceName } from '@ripieno/contract/music/catalog';
import type { TFunction } from 'i18next';

/** "Gustav Holst", or "Traditional, arr. Percy Grainger". */
export function pieceCredit({ composer, arranger }: PieceName, t: TFunction<'music'>): string {
  return arranger ? t('credit', { composer, arranger }) : composer;
}

const surnameOf = ({ composer }: PieceName): string =>
  composer.replace(/,.*/, '').split(' ').pop() ?? '';

/** By surname, as a music library is shelved. */
export function byComposer(a: PieceName, b: PieceName): number {
  return surnameOf(a).localeCompare(surnameOf(b)) || a.title.localeCompare(b.title);
}
