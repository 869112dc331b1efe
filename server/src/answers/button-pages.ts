import type { Language } from '@ripieno/contract/languages';
import { APP_BASE, screenPath } from '@ripieno/contract/screen-paths';
import { EventWording } from '../events/event-wording.ts';
import { markup, type Markup } from '../platform/html.ts';
import { factList, linkButton, postButton, type Page } from '../platform/http/page.ts';
import { translator, type Translate } from '../platform/texts.ts';
import { answerPath } from './button-tokens.ts';
import type { Outcome, Visit } from './buttons.service.ts';

type EventOutcome = Extract<Outcome, Visit>;

const STATUS: Partial<Record<Outcome['state'], number>> = {
  unknown: 404,
  account_closed: 403,
  not_involved: 404,
  event_cancelled: 409,
  event_started: 409,
  spent: 410,
  expired: 410,
  resent_too_often: 429,
};

const SHOWS_CURRENT_ANSWER: Outcome['state'][] = ['spent', 'expired', 'event_started'];

function nextStep(outcome: EventOutcome, t: Translate): Markup | null {
  const { answer } = outcome.claims;
  const action = answerPath(outcome.token);
  switch (outcome.state) {
    case 'ready':
    case 'needs_tap': {
      const label = t('schedule:page.confirm', { answer: t(`schedule:answers.${answer}`) });
      return postButton({ label, action, fill: answer, postsOnOpen: outcome.state === 'ready' });
    }
    case 'saved':
      return markup`<div class="buttons" role="group" aria-label="${t('schedule:facts.answer')}">${outcome.buttons.map(
        button => {
          const chosen = button.answer === answer;
          return postButton({
            label: t(`schedule:answers.${button.answer}`),
            action: button.path,
            chosen,
            fill: chosen ? answer : undefined,
          });
        },
      )}</div>`;
    case 'spent':
    case 'expired':
      return postButton({ label: t('schedule:page.resend'), action: `${action}/resend` });
    default:
      return null;
  }
}

function describeEvent({ event, language, state }: EventOutcome, t: Translate): Markup {
  const words = new EventWording(language, event.timeZone);
  const details = event.cancelReason
    ? [{ label: t('schedule:cancellation.reason'), value: event.cancelReason }]
    : words.listNotes(event);
  const facts = [...words.facts(event), ...details];
  if (SHOWS_CURRENT_ANSWER.includes(state)) facts.unshift(words.formatAnswer(event.answer));
  return markup`<h2>${words.name(event)}</h2>${factList(facts)}`;
}

export function pageFor(outcome: Outcome, browserLanguage: Language): Page {
  const { state, language = browserLanguage } = outcome;
  const t = translator(language);
  const visit = 'event' in outcome ? outcome : undefined;
  const values = visit && { answer: t(`schedule:answers.${visit.claims.answer}`) };
  const screen = visit ? screenPath.event(visit.event.id) : screenPath.home();
  const tones: Partial<Record<Outcome['state'], Page['tone']>> = {
    saved: visit?.claims.answer,
    event_cancelled: 'no',
  };
  return {
    language,
    status: STATUS[state],
    ensembleName: visit?.event.ensembleName,
    heading: t(`schedule:page.${state}.heading`, values),
    tone: tones[state],
    content: markup`<p>${t(`schedule:page.${state}.text`, values)}</p>
${visit && [nextStep(visit, t), describeEvent(visit, t)]}
${linkButton(t(visit ? 'schedule:openInApp' : 'common:openApp'), APP_BASE + screen)}`,
  };
}
