const first = Number(process.env.PORT || 3000);

export const LOOPBACK = '127.0.0.1';

/** `site` serves the web client and passes all else on, so that a client sees one origin. */
export const PORTS = {
  site: first,
  mailbox: first + 1,
  smtp: first + 2,
  api: first + 3,
  push: first + 4,
};

export const SITE_URL = `http://localhost:${PORTS.site}`;
export const MAILBOX_URL = `http://localhost:${PORTS.mailbox}`;
