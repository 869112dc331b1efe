import escape from 'escape-html';
import type { ReceivedMail } from './smtp-inbox.ts';

const STYLE = `
  :root { color-scheme: dark light; font: 17px/1.4 system-ui, sans-serif; }
  body { margin: 0 auto; max-width: 56rem; padding: 1rem; overflow-wrap: anywhere; }
  ul { list-style: none; padding: 0; }
  li a { display: block; padding: .75rem 0; border-top: 1px solid #8884; color: inherit; text-decoration: none; }
  small { display: block; opacity: .75; }
  iframe { width: 100%; height: 70vh; margin: 1rem 0; border: 0; background: white; }
  pre { white-space: pre-wrap; }`;

function page(title: string, body: string, head = ''): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">${head}
    <title>${escape(title)}</title><style>${STYLE}</style>${body}</html>`;
}

function envelope(mail: ReceivedMail): string {
  const time = new Date(mail.receivedAt).toLocaleTimeString();
  return `<small>To ${escape(mail.to)} at ${time}</small>`;
}

export function listPage(mails: ReceivedMail[]): string {
  const rows = mails.map(
    mail => `<li><a href="/${mail.id}">${escape(mail.subject)}${envelope(mail)}</a></li>`,
  );
  const list = rows.length
    ? `<ul>${rows.join('')}</ul>`
    : '<p>No mail yet. All that the development server sends arrives here.</p>';
  return page('Mailbox', `<h1>Mailbox</h1>${list}`, '<meta http-equiv="refresh" content="3">');
}

export function mailPage(mail: ReceivedMail): string {
  // The frame runs no script. Its links open in a new tab, outside the sandbox.
  const framed = escape(`${mail.html}<base target="_blank">`);
  return page(
    mail.subject,
    `<a href="/">All mail</a><h1>${escape(mail.subject)}</h1>
    <small>From ${escape(mail.from)}</small>${envelope(mail)}
    <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${framed}"></iframe>
    <details><summary>Text part</summary><pre>${escape(mail.text)}</pre></details>`,
  );
}
