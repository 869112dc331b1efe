import * as z from 'zod';

const count = z.coerce.number().int().positive();

const certificateFingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'give a SHA-256 fingerprint as 32 colon-separated bytes');

const ipRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a CIDR range, such as 127.0.0.1 or 10.0.0.0/24',
});
const ipRangeList = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(ipRange));

const settingsSchema = z.object({
  DATABASE_URL: z.string().min(1),
  DATABASE_CONNECTIONS: count.min(4).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => url.replace(/\/+$/, '')),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: ipRangeList.default([]),
  SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  FILES_DIR: z.string().min(1),
  RUN_JOBS: z.stringbool().default(true),
  JOB_CONCURRENCY: count.default(4),
  // The maximum keeps the recovery of a killed server's jobs under five minutes.
  JOB_LEASE_SECONDS: count.max(180).default(60),
  SIGN_UP: z.enum(['open', 'invited']).default('open'),
  ENSEMBLE_FILES_MB: count.default(20 * 1024),
  ACCOUNT_FILES_MB: count.default(500),
  MAP_TILES_URL: z
    .string()
    .regex(
      /^https?:\/\/[\w.-]+(:\d+)?\/.*\{z\}/,
      'give an address such as https://tiles.example.org/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILES_CREDIT: z.string().default(''),
  PHONE_APP_ID: z.string().min(1).default('org.ripieno.app'),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(certificateFingerprint))
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'give 10 upper-case letters or digits')
    .optional(),
  INVITATIONS_PER_DAY: count.default(300),
  ENSEMBLES_PER_ACCOUNT: count.default(5),
  SIGN_UPS_PER_HOUR: count.default(200),
});

export type Settings = z.infer<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = settingsSchema.safeParse(environment, {
    error: issue => (issue.input === undefined ? 'it is not set' : undefined),
  });
  if (parsed.success) return parsed.data;
  const lines = parsed.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Ripieno cannot start with these settings:', ...lines].join('\n'));
}
