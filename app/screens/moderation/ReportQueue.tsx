import type { Report } from '@ripieno/contract/social/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { useDismissReport, useRemoveReportedContent, useReportQueue } from '../../model/reports.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { useConfirm } from '../../widgets/confirm.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { AttachmentList } from '../../widgets/files/AttachmentList.tsx';
import { List } from '../../widgets/List.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';

function ReportRow({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation('social');
  const name = usePersonName()(report.authorName);
  const reportedAt = useSentAt().full(report.createdAt);
  const confirm = useConfirm();
  const dismiss = useDismissReport();
  const remove = useRemoveReportedContent();

  async function confirmRemoval(): Promise<void> {
    const text = t(report.subjectType === 'profile' ? 'queue.profileEffect' : 'queue.removeEffect');
    if (
      await confirm({
        title: t('queue.removeQuestion'),
        text,
        confirmLabel: t('queue.confirmRemove'),
        danger: true,
      })
    )
      remove.mutate(report.id);
  }

  return (
    <Row
      title={t(`queue.subjects.${report.subjectType}`, { name })}
      detail={joinFacts(t(`report.reasons.${report.reason}`), reportedAt)}
      footer={
        <>
          {!!report.subjectText && (
            <Notice tone="muted" icon="format-quote-open">
              {report.subjectText}
            </Notice>
          )}
          {report.picture && <AttachmentList files={[report.picture]} />}
          {!!report.note && (
            <Remark icon="flag-outline">{t('queue.note', { note: report.note })}</Remark>
          )}
          <ButtonRow>
            <Button
              icon="check"
              label={t('queue.dismiss')}
              busy={dismiss.isPending}
              onPress={() => dismiss.mutate(report.id)}
            />
            <Button
              tone="danger"
              icon="delete-outline"
              label={t('queue.remove')}
              busy={remove.isPending}
              onPress={() => void confirmRemoval()}
            />
          </ButtonRow>
        </>
      }
    />
  );
}

export function ReportQueue(): ReactNode {
  const { t } = useTranslation('social');
  const query = useReportQueue();
  return (
    <QueryView query={query}>
      {({ reports, totalCount }) => (
        <List
          items={reports}
          keyOf={report => report.id}
          groupOf={() => t('queue.count', { count: totalCount })}
          renderItem={report => <ReportRow key={report.id} report={report} />}
          empty={
            <EmptyState
              icon="check-all"
              title={t('queue.empty.title')}
              text={t('queue.empty.text')}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
