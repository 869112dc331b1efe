import { ANSWERS, type Answer } from '@ripieno/contract/schedule/terms';
import type { EventOutline } from '../events/event-wording.ts';
import type { Signer } from '../platform/tokens.ts';

export const BUTTON_PURPOSE = 'answer';

export interface ButtonClaims {
  /** Shared by the buttons of one email or page. */
  setId: string;
  eventId: string;
  userId: string;
  answer: Answer;
}

export interface AnswerButton {
  answer: Answer;
  path: string;
}

export const answerPath = (token: string): string => `/answer/${token}`;

/** They expire when the event was due to start, even if it is then put off. */
export function signButtons(
  signer: Signer,
  setId: string,
  userId: string,
  event: EventOutline,
): Promise<AnswerButton[]> {
  return Promise.all(
    ANSWERS.map(async answer => {
      const claims: ButtonClaims = { setId, eventId: event.id, userId, answer };
      return {
        answer,
        path: answerPath(await signer.sign(BUTTON_PURPOSE, claims, new Date(event.startsAt))),
      };
    }),
  );
}
