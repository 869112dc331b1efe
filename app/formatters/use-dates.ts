import { useTranslation } from 'react-i18next';
import { dateWords, type DateWords } from './dates.ts';

export function useDates(): DateWords {
  return dateWords(useTranslation().i18n.language);
}
