import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { storeAnswer } from '../model/schedule-cache.ts';
import { AnswerQueue } from '../services/answer-queue.ts';
import { useRequiredContext } from './required-context.ts';
import { useAdmittedUserId, useApi } from './session.tsx';

const AnswerQueueContext = createContext<AnswerQueue | null>(null);

interface Props {
  onRefusal(message: string): void;
  children: ReactNode;
}

export function AnswerQueueProvider({ onRefusal, children }: Props): ReactNode {
  const api = useApi();
  const client = useQueryClient();
  const userId = useAdmittedUserId();
  const queue = useMemo(
    () =>
      new AnswerQueue({
        userId,
        api,
        onResponse: (rsvp, projectId) => storeAnswer(client, projectId, rsvp),
        onImmediateRefusal: onRefusal,
      }),
    [api, client, onRefusal, userId],
  );

  useEffect(() => (userId === null ? undefined : queue.start()), [queue, userId]);

  return <AnswerQueueContext value={queue}>{children}</AnswerQueueContext>;
}

export function useAnswerQueue(): AnswerQueue {
  return useRequiredContext(AnswerQueueContext, 'DataProviders');
}
