import { Injectable } from '@nestjs/common';
import type { Language } from '@ripieno/contract/languages';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import { Database } from '../platform/database.ts';
import { markup, type Markup } from '../platform/html.ts';
import { linkButton, postButton, type Page } from '../platform/http/page.ts';
import { findRecipient } from '../platform/notices/notices.queries.ts';
import { readUnsubscribeToken } from '../platform/notices/unsubscribe-link.ts';
import { translator, type Translate } from '../platform/texts.ts';
import { Signer } from '../platform/tokens.ts';
import { savePref } from './notifications.queries.ts';

const settingsButton = (t: Translate): Markup =>
  linkButton(t('accounts:unsubscribe.settings'), APP_BASE + screenPath.notificationSettings());

function deadLinkPage(language: Language): Page {
  const t = translator(language);
  const content = markup`<p>${t('accounts:unsubscribe.goneText')}</p>${settingsButton(t)}`;
  return { status: 404, language, heading: t('accounts:unsubscribe.gone'), content };
}

@Injectable()
export class UnsubscribeService {
  constructor(
    private readonly db: Database,
    private readonly signer: Signer,
  ) {}

  /** Shows whether the link's category of mail is on, after setting it to `email` if that is given. */
  async page(token: string, requestLanguage: Language, email?: boolean): Promise<Page> {
    const link = await readUnsubscribeToken(this.signer, token);
    const reader = link && (await findRecipient(this.db, link.userId, { category: link.category }));
    if (!link || !reader) return deadLinkPage(requestLanguage);
    const { userId, category } = link;
    if (email !== undefined) await savePref(this.db, userId, { category, email });

    const t = translator(reader.language);
    const isOn = email ?? reader.wantsEmail;
    const action = `/unsubscribe/${token}`;
    const choice = isOn
      ? postButton({ label: t(`accounts:unsubscribe.stop.${category}`), action, fill: 'accent' })
      : [
          markup`<p>${t(`accounts:unsubscribe.stopped.${category}`)}</p>`,
          postButton({ label: t('accounts:unsubscribe.resume'), action: `${action}/undo` }),
        ];
    return {
      language: reader.language,
      heading: t(isOn ? 'accounts:unsubscribe.on' : 'accounts:unsubscribe.off'),
      content: markup`${choice}<p class="detail">${t('accounts:unsubscribe.always')}</p>${settingsButton(t)}`,
    };
  }
}
