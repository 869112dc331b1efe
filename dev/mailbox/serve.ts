import { once } from 'node:events';
import { createServer } from 'node:http';
import { listPage, mailPage } from './pages.ts';
import type { SmtpInbox } from './smtp-inbox.ts';

const HTML = { 'content-type': 'text/html; charset=utf-8' };

/** Shows an inbox at `/` and `/mail.json`, newest first. `?to=` narrows both to one address. */
export async function serveMailbox(inbox: SmtpInbox, port: number): Promise<void> {
  const server = createServer((request, response) => {
    const [path, query] = (request.url ?? '/').split('?');
    const to = new URLSearchParams(query).get('to')?.toLowerCase();
    const mails = inbox.mails.filter(mail => !to || mail.to.toLowerCase() === to).reverse();
    const opened = mails.find(mail => path === `/${mail.id}`);

    if (path === '/mail.json') {
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(mails));
    } else if (opened) {
      response.writeHead(200, HTML).end(mailPage(opened));
    } else if (path === '/') {
      response.writeHead(200, HTML).end(listPage(mails));
    } else {
      response.writeHead(302, { location: '/' }).end();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
