import { MEGABYTE } from './files/terms.ts';

export const LIMITS = {
  jsonBytes: MEGABYTE,
  textLength: 10_000,
  nameLength: 200,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  eventsPerSeries: 60,
  invitationDays: 14,
  codesPerHour: 5,
  triesPerCode: 5,
} as const;
