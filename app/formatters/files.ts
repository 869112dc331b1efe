import type { FileInfo } from '@ripieno/contract/files/schemas';
import { MEGABYTE } from '@ripieno/contract/files/terms';
import type { TFunction } from 'i18next';
import { joinFacts } from './facts.ts';

function fileSize(bytes: number, t: TFunction<'files'>): string {
  return bytes < MEGABYTE
    ? t('size.kilobytes', { size: Math.ceil(bytes / 1024) })
    : t('size.megabytes', { size: Math.round((10 * bytes) / MEGABYTE) / 10 });
}

/** Such as "PDF · 1.2 MB". */
export function fileFacts({ kind, size }: FileInfo, t: TFunction<'files'>): string {
  return joinFacts(t(`kinds.${kind}`), fileSize(size, t));
}
