import type { Entry } from '@ripieno/contract/filing/review';
import { useTranslation } from 'react-i18next';

interface EntryWords {
  /** Who gets it. */
  holders: string;
  /** The shortest way to tell it from the others. */
  name: string;
  pages: string;
  /** Why it needs a choice. */
  problem?: string;
}

export function useEntryWords({ file, part, roles, outcome }: Entry): EntryWords {
  const { t } = useTranslation('filing');
  const { firstPage, lastPage } = part;
  const holders =
    part.fate === 'roles'
      ? roles.map(role => role.name).join(', ') || t('entry.undecided')
      : t(`entry.${part.fate}`);
  const range =
    firstPage === lastPage
      ? t('page', { page: firstPage })
      : t('entry.range', { firstPage, lastPage });
  const problems: Partial<Record<Entry['outcome'], string>> = {
    clash: t('problem.clash'),
    undecided: t(`problem.${part.doubt ?? 'open'}`),
  };
  return {
    holders,
    name: (outcome !== 'left_out' && part.label) || holders,
    pages: file.parts.length > 1 ? range : t('entry.pages', { count: file.pages }),
    problem: problems[outcome],
  };
}
