import type { LineUp } from '@ripieno/contract/seating/chairs';
import { markSeat, toggleStand, type Block } from '@ripieno/contract/seating/edits';
import type { Point } from '@ripieno/contract/seating/geometry';
import type { Player } from '@ripieno/contract/seating/schemas';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';
import type { PlanEditing } from '../../../model/plan-editing.ts';
import { Grow } from '../../../theme/primitives.ts';
import { Carried } from '../../../widgets/chart/Carried.tsx';
import { Chart } from '../../../widgets/chart/Chart.tsx';
import { useCamera } from '../../../widgets/chart/use-camera.ts';
import { ChartBar } from '../ChartBar.tsx';
import { useDrawing } from '../use-drawing.ts';
import { BlocksPanel } from './BlocksPanel.tsx';
import { PlayersPanel } from './PlayersPanel.tsx';
import { ShapePanel } from './ShapePanel.tsx';
import { StandsPanel } from './StandsPanel.tsx';
import { PODIUM, useMoves, type Held } from './use-moves.ts';
import { useHasSidePanel } from './use-has-side-panel.ts';

export const TOOLS = ['players', 'shape', 'blocks', 'stands'] as const;
export type Tool = (typeof TOOLS)[number];

interface WorkbenchProps {
  tool: Tool;
  editing: PlanEditing;
  players: Player[];
  lineUp: LineUp;
}

const NOWHERE: Point[] = [];

const Bench = styled.View<{ $wide: boolean }>`
  flex: 1;
  flex-direction: ${({ $wide }) => ($wide ? 'row' : 'column')};
`;

const Panel = styled.View<{ $wide: boolean }>`
  border-color: ${({ theme }) => theme.line};
  ${({ $wide }) => ($wide ? 'width: 340px; border-left-width: 1px;' : 'max-height: 50%; border-top-width: 1px;')}
`;

/** The chart with the current tool's panel, which decides what a tap on a seat does. */
export function Workbench({ tool, editing, players, lineUp }: WorkbenchProps): ReactNode {
  const { t } = useTranslation('seating');
  const wide = useHasSidePanel();
  const { arrangement, edit } = editing;
  const { seats } = arrangement;
  const [held, setHeld] = useState<Held>();
  const [block, setBlock] = useState<Block>({
    sectionId: lineUp.sections[0]?.id ?? null,
    roleId: null,
  });

  const { chart, chairs, unseated } = useDrawing({
    lineUp,
    arrangement,
    players,
    showing: tool === 'blocks' ? 'blocks' : 'players',
  });
  const heldAt = seats.findIndex(seat => seat.membershipId === held);
  const heldName = players.find(player => player.id === held)?.name;
  const camera = useCamera(chart.floor, chart.floor.spots[heldAt]);
  const moves = useMoves(editing, chart.floor, camera, setHeld);
  const { hold } = moves;
  useEffect(() => hold(undefined), [hold, tool]);

  function tapSeat(at: number): void {
    if (tool === 'blocks') edit({ seats: markSeat(seats, at, block) });
    else if (tool === 'stands') edit({ seats: toggleStand(seats, at) });
    else moves.tapSeat(at);
  }

  return (
    <GestureHandlerRootView>
      <Bench
        ref={moves.carrying.frame}
        collapsable={false}
        $wide={wide}
        onLayout={moves.carrying.measure}
      >
        <Grow>
          <Chart {...chart} camera={camera} chosen={heldAt} onPress={tapSeat} lifting={moves} />
          <ChartBar
            camera={camera}
            caption={heldName && t('players.held', { name: heldName })}
            hint={t(`${tool}.hint`)}
          />
        </Grow>
        <Panel $wide={wide}>
          {tool === 'players' && (
            <PlayersPanel
              editing={editing}
              moves={moves}
              chairs={chairs}
              unseated={unseated}
              held={held}
            />
          )}
          {tool === 'shape' && (
            <ShapePanel
              editing={editing}
              players={players}
              podium={chart.floor.podium}
              onPodium={moves.placePodium}
            />
          )}
          {tool === 'blocks' && (
            <BlocksPanel
              lineUp={lineUp}
              arrangement={arrangement}
              value={block}
              onChange={setBlock}
            />
          )}
          {tool === 'stands' && (
            <StandsPanel editing={editing} shared={chart.floor.stands.length} />
          )}
        </Panel>
        <Carried
          label={held === PODIUM ? t('podium.name') : (heldName ?? '')}
          carrying={moves.carrying}
          camera={camera}
          targets={held === PODIUM ? NOWHERE : chart.floor.spots}
        />
      </Bench>
    </GestureHandlerRootView>
  );
}
