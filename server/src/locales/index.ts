import type { Language } from '@ripieno/contract/languages';
import type { ResourceLanguage } from 'i18next';
import { de } from './de/index.ts';
import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { fr } from './fr/index.ts';
import { nl } from './nl/index.ts';

export const resources = { en, fr, de, nl, es } satisfies Record<Language, ResourceLanguage>;
