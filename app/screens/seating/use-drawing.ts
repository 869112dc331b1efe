import { partitionUnseatedPlayers } from '@ripieno/contract/seating/auto-fill';
import { chairLabel, readChairs, type Chairs, type LineUp } from '@ripieno/contract/seating/chairs';
import { sharesStand } from '@ripieno/contract/seating/edits';
import { layOut, type Floor } from '@ripieno/contract/seating/geometry';
import type { Arrangement, ChartPlayer } from '@ripieno/contract/seating/schemas';
import { pickLanguage } from '@ripieno/contract/languages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { blockColour } from '../../theme/block-colours.ts';
import type { SeatFace } from '../../widgets/chart/SeatDisc.tsx';
import { ANSWER_ICONS } from '../events/answer/answer-icons.ts';

export interface Drawn {
  lineUp: LineUp;
  arrangement: Arrangement;
  players: readonly ChartPlayer[];
  /** What colours the seats: who sits there, their answer, or the block that the seat is in. */
  showing: 'players' | 'answers' | 'blocks';
}

interface Drawing {
  chairs: Chairs;
  /** Those who need a seat and have none. */
  unseated: ChartPlayer[];
  chart: { label: string; podiumLabel: string; floor: Floor; faces: SeatFace[] };
}

export function useDrawing({ lineUp, arrangement, players, showing }: Drawn): Drawing {
  const { t, i18n } = useTranslation(['seating', 'schedule']);
  const theme = useTheme();
  const language = pickLanguage([i18n.language]);
  const chairs = useMemo(() => readChairs(lineUp), [lineUp]);
  const floor = useMemo(() => layOut(arrangement), [arrangement]);
  const { seats } = arrangement;

  return useMemo(() => {
    const playerWith = new Map<string | null, ChartPlayer>(
      players.map(player => [player.id, player]),
    );
    const faces = seats.map((seat, at): SeatFace => {
      const player = playerWith.get(seat.membershipId);
      const asBlock = showing === 'blocks' || !player;
      const chair = chairs.get(asBlock ? seat.roleId : player.roleId);
      const section = asBlock
        ? lineUp.sections.find(({ id }) => id === seat.sectionId)
        : chair?.section;
      const answer = player?.answer ? ANSWER_ICONS[player.answer] : undefined;
      const absent = player?.involved === false;
      const plain =
        section && showing !== 'answers' ? blockColour(theme, section.order) : theme.muted;
      return {
        name: player?.name ?? '',
        role: chair ? chairLabel(chair, language) : (section?.name ?? ''),
        icon: answer?.icon,
        colour: answer ? theme[answer.tone] : plain,
        filled: showing === 'blocks' ? !!section : !!player && player.answer !== 'pending',
        dimmed: absent || (showing === 'answers' && !player),
        spoken: joinFacts(
          player?.name ?? t('seat.empty'),
          chair?.name ?? section?.name,
          player?.answer && t(`schedule:answers.${player.answer}`),
          absent && t('seat.notInvolved'),
          t('seat.place', { row: seat.row + 1, seat: seat.index + 1 }),
          sharesStand(seats, at) && t('seat.sharedStand'),
        ),
      };
    });

    const { conductor, unseated } = partitionUnseatedPlayers(seats, players, chairs);
    const orderOf = (player: ChartPlayer): number =>
      chairs.get(player.roleId)?.order ?? chairs.size;
    return {
      chairs,
      unseated: unseated.sort((a, b) => orderOf(a) - orderOf(b) || a.name.localeCompare(b.name)),
      chart: {
        label: t('chart'),
        podiumLabel: joinFacts(t('podium.name'), conductor?.name),
        floor,
        faces,
      },
    };
  }, [chairs, floor, language, lineUp, players, seats, showing, t, theme]);
}
