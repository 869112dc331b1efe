import { en } from './en/index.ts';

export const resources = { en };
