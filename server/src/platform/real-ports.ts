import { createTransport } from 'nodemailer';
import type { Ports } from './ports.ts';
import type { Settings } from './settings.ts';

export function realPorts(settings: Settings): Ports {
  return {
    clock: { now: () => new Date() },
    mail: createTransport(settings.SMTP_URL),
  };
}
