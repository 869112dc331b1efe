import { MINUTE, SECOND } from '@ripieno/contract/durations';
import { createTransport, type Transporter } from 'nodemailer';
import type { Settings } from './settings.ts';

/** Pools one connection for each job worker, which saves a TLS handshake and a login per mail. */
export function createSmtpTransport(settings: Settings): Transporter {
  return createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: settings.JOB_CONCURRENCY,
    // The job queue does the retrying.
    maxRequeues: 0,
    // With the defaults, an unresponsive mail server blocks a job worker for ten minutes.
    connectionTimeout: 30 * SECOND,
    socketTimeout: 2 * MINUTE,
  });
}
