import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { useSubmissions } from '../../model/catalog.ts';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { SubmissionReview } from './SubmissionReview.tsx';

export function SubmissionQueue(): ReactNode {
  const { t } = useTranslation('music');
  const query = useSubmissions();
  return (
    <QueryView query={query}>
      {({ submissions, waiting }) => (
        <List
          items={submissions}
          keyOf={submission => submission.id}
          groupOf={() => t('moderation.waiting', { count: waiting })}
          renderItem={submission => (
            <ExpandingRow
              id={submission.id}
              title={submission.title}
              detail={pieceCredit(submission, t)}
              startsOpen={submission === submissions[0]}
            >
              <SubmissionReview key={submission.id} submission={submission} />
            </ExpandingRow>
          )}
          empty={
            <EmptyState
              icon="check-all"
              title={t('moderation.empty.title')}
              text={t('moderation.empty.text')}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
