import { useLanguage } from '../locales/use-language.ts';
import { dateWords, type DateWords } from './dates.ts';

export function useDates(): DateWords {
  return dateWords(useLanguage());
}
