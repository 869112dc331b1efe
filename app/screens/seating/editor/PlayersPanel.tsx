import type { Chairs } from '@ripieno/contract/seating/chairs';
import type { Player } from '@ripieno/contract/seating/schemas';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { PlanEditing } from '../../../model/plan-editing.ts';
import { GUTTER, RADIUS } from '../../../theme/measures.ts';
import { Body, Detail, Inline, Strong, TextColumn } from '../../../theme/primitives.ts';
import { useFontScale } from '../../../theme/use-font-scale.ts';
import { Button } from '../../../widgets/Button.tsx';
import { Draggable } from '../../../widgets/chart/Draggable.tsx';
import { Touchable } from '../../../widgets/Touchable.tsx';
import { SectionDot } from '../Legend.tsx';
import type { Held, Moves } from './use-moves.ts';
import { useHasSidePanel } from './use-has-side-panel.ts';

interface PlayersPanelProps {
  editing: PlanEditing;
  moves: Moves;
  chairs: Chairs;
  unseated: Player[];
  held: Held;
}

const Head = styled(Inline)`
  padding: 12px ${GUTTER}px 8px;
`;

// Its height is fixed on a phone, so that the chart never moves under a finger.
const Tray = styled.View<{ $wide: boolean; $fontScale: number }>`
  padding: 0px ${GUTTER - 4}px 8px;
  ${({ $wide, $fontScale }) => ($wide ? 'flex: 1;' : `height: ${32 + 44 * $fontScale}px;`)}
`;

const Chip = styled(Touchable)<{ $held: boolean }>`
  margin: 4px;
  padding: 4px 10px;
  border-width: 2px;
  border-radius: ${RADIUS}px;
  border-color: ${({ theme, $held }) => ($held ? theme.ink : theme.line)};
  background-color: ${({ theme, $held }) => ($held ? theme.panel : 'transparent')};
`;

const Advice = styled(Detail)`
  padding: 4px;
`;

export function PlayersPanel({
  editing,
  moves,
  chairs,
  unseated,
  held,
}: PlayersPanelProps): ReactNode {
  const { t } = useTranslation('seating');
  const wide = useHasSidePanel();
  const fontScale = useFontScale();
  const { seats } = editing.arrangement;
  const empty = seats.filter(seat => !seat.membershipId).length;
  const count = unseated.length;

  function renderPlayer({ item: player }: { item: Player }): ReactElement {
    const chair = chairs.get(player.roleId);
    const isHeld = player.id === held;
    return (
      <Draggable
        carrying={moves.carrying}
        sideways={!wide}
        onLift={() => moves.hold(player.id)}
        onPress={() => moves.hold(isHeld ? undefined : player.id)}
      >
        {press => (
          <Chip $held={isHeld} aria-pressed={isHeld} onPress={() => press()}>
            <Body numberOfLines={1}>{player.name}</Body>
            <Inline $gap={4}>
              <SectionDot $section={chair?.section} />
              <Detail numberOfLines={1}>{chair?.name ?? t('players.noRole')}</Detail>
            </Inline>
          </Chip>
        )}
      </Draggable>
    );
  }

  return (
    <>
      <Head>
        <TextColumn>
          <Strong role="heading" aria-level={2} numberOfLines={1}>
            {count > 0 ? t('players.waiting', { count }) : t('players.allSeated')}
          </Strong>
          <Detail $tone={count > empty ? 'late' : 'muted'} numberOfLines={1}>
            {count > empty
              ? t('players.short', { count: count - empty })
              : t('players.emptySeats', { count: empty })}
          </Detail>
        </TextColumn>
        {seats.some(seat => seat.membershipId === held) ? (
          <Button
            icon="account-remove-outline"
            label={t('players.unseat')}
            onPress={moves.unseatHeld}
          />
        ) : (
          <Button
            filled={count > 0}
            disabled={count === 0}
            icon="auto-fix"
            label={t('players.autoFill')}
            busy={editing.filling}
            onPress={editing.autoFill}
          />
        )}
      </Head>
      <Tray $fontScale={fontScale} $wide={wide} role="group" aria-label={t('players.tray')}>
        {count === 0 ? (
          <Advice>{t('players.dropHere')}</Advice>
        ) : (
          <FlashList
            key={String(wide)}
            horizontal={!wide}
            data={unseated}
            keyExtractor={player => player.id}
            renderItem={renderPlayer}
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </Tray>
    </>
  );
}
