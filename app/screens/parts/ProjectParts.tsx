import type { PartGrid } from '@ripieno/contract/music/parts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePartGrid } from '../../model/parts.ts';
import { Inline, Padded, TextColumn } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { OpenInvitationsRemark } from '../invitations/OpenInvitationsRemark.tsx';
import { NoProgram } from '../program/NoProgram.tsx';
import type { ProjectSubject } from '../projects/project-subject.ts';
import { CellDialog } from './CellDialog.tsx';
import { Grid, type Cell } from './Grid.tsx';

/** For each role, the number of pieces in which its players have no music. */
const holesOf = ({ roles, pieces }: PartGrid): number[] =>
  roles.map(({ players }, index) =>
    players > 0 ? pieces.filter(({ cells }) => cells[index] === 'none').length : 0,
  );

/** The organizers' view of a project's parts: who has music for which piece. */
export default function ProjectParts(subject: ProjectSubject): ReactNode {
  const { t } = useTranslation('music');
  const query = usePartGrid(subject.project.id);
  const [cell, setCell] = useState<Cell>();
  const [wantsHoles, setWantsHoles] = useState(false);
  const holes = query.data ? holesOf(query.data) : [];
  const count = holes.reduce((sum, missing) => sum + missing, 0);
  const onlyHoles = wantsHoles && count > 0;

  const summary = (
    <Padded>
      <Inline>
        <TextColumn role="status">
          {count > 0 ? (
            <Remark icon="alert-outline" tone="no">
              {t('grid.holes', { count })}
            </Remark>
          ) : (
            <Remark icon="check-circle-outline" tone="yes">
              {t('grid.complete')}
            </Remark>
          )}
        </TextColumn>
        {count > 0 && (
          <Button
            label={t('grid.onlyHoles')}
            chosen={onlyHoles}
            onPress={() => setWantsHoles(!onlyHoles)}
          />
        )}
      </Inline>
      <OpenInvitationsRemark ensembleId={subject.ensemble.id} />
    </Padded>
  );

  return (
    <QueryView query={query}>
      {grid =>
        grid.pieces.length === 0 ? (
          <NoProgram {...subject} />
        ) : (
          <>
            <Grid
              grid={grid}
              summary={summary}
              showsRole={index => !onlyHoles || !!holes[index]}
              onCell={setCell}
              onRefresh={query.refetch}
            />
            {cell && (
              <CellDialog
                cell={cell}
                ensemble={subject.ensemble}
                onClose={() => setCell(undefined)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
