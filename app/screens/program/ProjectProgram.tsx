import { useNavigation } from '@react-navigation/native';
import { permits } from '@ripieno/contract/ensembles/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pieceCredit } from '../../formatters/piece-credit.ts';
import { useProgram } from '../../model/program.ts';
import { Hairline, Inline, Padded } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Button } from '../../widgets/Button.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { RefreshScrollView } from '../../widgets/RefreshScrollView.tsx';
import { Row } from '../../widgets/Row.tsx';
import { SubmissionState } from '../catalog/SubmissionState.tsx';
import type { ProjectSubject } from '../projects/project-subject.ts';
import { NoProgram } from './NoProgram.tsx';
import { PieceNumber } from './PieceNumber.tsx';
import { ProgramOrder } from './ProgramOrder.tsx';
import { useSelectedPieceId } from './use-selected-piece-id.ts';

export function ProjectProgram(subject: ProjectSubject): ReactNode {
  const { project, ensemble, setParams } = subject;
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const wide = useWide();
  const query = useProgram(project.id);
  const selectedId = useSelectedPieceId(subject);
  const [ordering, setOrdering] = useState(false);
  const organizes = permits(ensemble.permission, 'organizer');

  const open = (pieceId: string): void =>
    wide ? setParams({ piece: pieceId }) : navigation.navigate('Piece', { pieceId });

  const tools = (
    <>
      <Padded>
        <Inline>
          <Button
            grow
            icon="plus"
            label={t('add.title')}
            onPress={() =>
              navigation.navigate('AddPiece', { ensembleId: ensemble.id, projectId: project.id })
            }
          />
          <Button
            grow
            icon="swap-vertical"
            label={t('program.reorder')}
            chosen={ordering}
            onPress={() => setOrdering(!ordering)}
          />
        </Inline>
      </Padded>
      <Hairline />
    </>
  );

  return (
    <QueryView query={query}>
      {({ pieces }) =>
        pieces.length === 0 ? (
          <NoProgram {...subject} />
        ) : (
          // Not a recycling list: a row that is moved must take the keyboard's focus along.
          <RefreshScrollView onRefresh={query.refetch}>
            {organizes && tools}
            {ordering ? (
              <ProgramOrder projectId={project.id} pieces={pieces} />
            ) : (
              pieces.map((piece, index) => (
                <Row
                  key={piece.id}
                  leading={<PieceNumber>{index + 1}</PieceNumber>}
                  title={piece.title}
                  detail={pieceCredit(piece, t)}
                  selected={wide && piece.id === selectedId}
                  onPress={() => open(piece.id)}
                >
                  {organizes && <SubmissionState state={piece.state} />}
                </Row>
              ))
            )}
          </RefreshScrollView>
        )
      }
    </QueryView>
  );
}
