import type { Arrangement, FilledPlan, Plan } from '@ripieno/contract/seating/schemas';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../contexts/session.tsx';
import { isRefusal } from '../services/failures.ts';
import { seatingKeys, storePlan } from './seating.ts';

const UNDO_STEPS = 100;

interface Progress {
  saved: Plan;
  /** What is shown, while the server does not have it yet. */
  draft?: Arrangement;
  past: Arrangement[];
  /** How often someone else's version has replaced the one shown. */
  takeovers: number;
  filling?: boolean;
  failed?: boolean;
}

export interface PlanEditing {
  arrangement: Arrangement;
  status: 'saved' | 'saving' | 'failed';
  filling: boolean;
  canUndo: boolean;
  edit(changes: Partial<Arrangement>): void;
  /** `mend` takes out of the earlier state whatever no longer exists. */
  undo(mend: (earlier: Arrangement) => Arrangement): void;
  autoFill(): void;
  retry(): void;
}

/** Shows each edit at once, and saves them one request at a time on top of the last saved version. */
export function usePlanEditing(plan: Plan, onFilled: (filled: FilledPlan) => void): PlanEditing {
  const api = useApi();
  const client = useQueryClient();
  const [progress, setProgress] = useState<Progress>({ saved: plan, past: [], takeovers: 0 });
  const { saved, draft, past, takeovers, filling = false, failed } = progress;
  const arrangement = draft ?? saved;

  if (!draft && !filling && plan !== saved && plan.version >= saved.version) {
    // Undoing past someone else's change would take it back unseen.
    const isOurs = plan.version === saved.version;
    setProgress(
      isOurs ? { ...progress, saved: plan } : { saved: plan, past: [], takeovers: takeovers + 1 },
    );
  }

  const { mutate: save, isPending: isSaving } = useMutation({
    mutationFn: (sent: { draft: Arrangement; version: number }) =>
      api.put<Plan>(`/seating/${plan.id}`, { ...sent.draft, version: sent.version }),
    onSuccess(reply, sent) {
      setProgress(now => ({
        ...now,
        saved: reply,
        draft: now.draft === sent.draft ? undefined : now.draft,
      }));
      storePlan(client, plan.projectId, reply);
    },
    onError(error) {
      const overtaken = isRefusal(error, 'plan_changed', 'not_found');
      setProgress(now =>
        overtaken
          ? { saved: now.saved, past: [], takeovers: now.takeovers }
          : { ...now, failed: true, filling: false },
      );
      if (overtaken)
        void client.invalidateQueries({ queryKey: seatingKeys.project(plan.projectId) });
    },
  });

  const { mutate: fill, isPending: isFilling } = useMutation({
    mutationFn: () => api.post<FilledPlan>(`/seating/${plan.id}/autofill`),
    onSuccess(reply) {
      setProgress(now => {
        const steps = reply.version - now.saved.version;
        return {
          ...now,
          filling: false,
          saved: reply,
          past: [now.past, [...now.past, now.saved]][steps] ?? [],
        };
      });
      storePlan(client, plan.projectId, reply);
      onFilled(reply);
    },
    onError: () => setProgress(now => ({ ...now, filling: false })),
  });

  useEffect(() => {
    if (isSaving || isFilling || failed) return;
    if (draft) save({ draft, version: saved.version });
    else if (filling) fill();
  }, [draft, failed, fill, filling, isFilling, isSaving, save, saved.version]);

  return {
    arrangement,
    status: failed ? 'failed' : draft ? 'saving' : 'saved',
    filling,
    canUndo: past.length > 0 && !filling,
    edit(changes) {
      if (filling) return;
      setProgress(now => {
        const shown = now.draft ?? now.saved;
        // After a question, the plan may be someone else's. The old version has the server refuse.
        return {
          ...now,
          failed: false,
          saved: now.takeovers === takeovers ? now.saved : saved,
          draft: { ...shown, ...changes },
          past: [...now.past, shown].slice(-UNDO_STEPS),
        };
      });
    },
    undo: mend =>
      setProgress(now => {
        const earlier = now.past.at(-1);
        return earlier
          ? { ...now, failed: false, draft: mend(earlier), past: now.past.slice(0, -1) }
          : now;
      }),
    autoFill: () => setProgress(now => ({ ...now, filling: true, failed: false })),
    retry: () => setProgress(now => ({ ...now, failed: false })),
  };
}
