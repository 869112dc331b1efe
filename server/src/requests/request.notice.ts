import { PEOPLE_LIMITS } from '@ripieno/contract/ensembles/terms';
import { screenPath } from '@ripieno/contract/screen-paths';
import { defineNotice } from '../platform/notices/notice.ts';
import { findDecision, findRequestNews } from './requests.queries.ts';

export const requestNotice = defineNotice<{ requestId: string }>({
  name: 'join_request',
  category: 'requests',
  async compose({ requestId }, { sql, t, links, recipient }) {
    const request = await findRequestNews(sql, requestId, recipient.userId);
    if (!request) return null;
    const { name, ensemble, note, role } = request;
    const path = screenPath.requests(request.ensembleId);
    const subject = t('ensembles:request.subject', { name, ensemble });
    return {
      subject,
      heading: subject,
      paragraphs: [note || t('ensembles:request.noNote')],
      facts: role ? [{ label: t('ensembles:request.role'), value: role }] : undefined,
      buttons: [{ label: t('ensembles:request.open'), url: links.screen(path) }],
      path,
    };
  },
});

export const decisionNotice = defineNotice<{ requestId: string }>({
  name: 'join_decision',
  category: 'requests',
  async compose({ requestId }, { sql, t, links }) {
    const decision = await findDecision(sql, requestId);
    if (!decision) return null;
    const { ensemble, state } = decision;
    const path = screenPath.home();
    const subject = t(`ensembles:decision.${state}.subject`, { ensemble });
    return {
      subject,
      heading: subject,
      paragraphs: [
        t(`ensembles:decision.${state}.text`, { days: PEOPLE_LIMITS.daysAfterRejection }),
      ],
      buttons: [{ label: t('common:openApp'), url: links.screen(path) }],
      path,
    };
  },
});
