import type { PieceName, Submission } from '@ripieno/contract/music/catalog';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useApproveSubmission, useSubmissionMatches } from '../../model/catalog.ts';
import { Body, Caption, Detail, Inline, TextColumn } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { NarrowStack } from '../../widgets/columns.ts';
import { useConfirm } from '../../widgets/confirm.tsx';
import { Dialog } from '../../widgets/Dialog.tsx';
import { CorrectionForm, RejectionForm } from './VerdictForms.tsx';

export function SubmissionReview({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation('music');
  const dates = useDates();
  const device = useDevice();
  const confirm = useConfirm();
  const matches = useSubmissionMatches(submission.id).data?.pieces;
  const approve = useApproveSubmission(submission.id);
  const [form, setForm] = useState<'correct' | 'reject'>();
  const close = (): void => setForm(undefined);

  async function mergeInto(piece: PieceName): Promise<void> {
    const agreed = await confirm({
      title: t('moderation.mergeQuestion', { title: piece.title }),
      text: t('moderation.mergeText'),
      confirmLabel: t('moderation.same'),
    });
    if (agreed) approve.mutate(piece);
  }

  return (
    <NarrowStack>
      <Detail>
        {t('moderation.submitted', {
          date: dates.date(toWallClock(submission.submittedAt, device.timeZone()).date),
          ensembles: submission.ensembleNames.join(', '),
        })}
      </Detail>
      <ButtonRow>
        <Button
          tone="yes"
          label={t('moderation.approve')}
          busy={approve.isPending}
          onPress={() => approve.mutate(submission)}
        />
        <Button label={t('moderation.correct')} onPress={() => setForm('correct')} />
        <Button tone="danger" label={t('moderation.reject')} onPress={() => setForm('reject')} />
      </ButtonRow>
      {matches?.length === 0 && <Detail>{t('moderation.noNearMatches')}</Detail>}
      {!!matches?.length && <Caption>{t('moderation.nearMatches')}</Caption>}
      {matches?.map(piece => (
        <Inline key={piece.id}>
          <TextColumn>
            <Body>{piece.title}</Body>
            <Detail>{pieceCredit(piece, t)}</Detail>
          </TextColumn>
          <Button
            label={t('moderation.same')}
            spokenLabel={t('moderation.sameAs', { title: piece.title })}
            onPress={() => void mergeInto(piece)}
          />
        </Inline>
      ))}
      <Dialog open={form === 'correct'} title={t('moderation.correct')} onClose={close}>
        <CorrectionForm submission={submission} onDone={close} />
      </Dialog>
      <Dialog open={form === 'reject'} title={submission.title} onClose={close}>
        <RejectionForm submission={submission} onDone={close} />
      </Dialog>
    </NarrowStack>
  );
}
