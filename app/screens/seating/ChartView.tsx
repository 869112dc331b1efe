import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';
import { GUTTER } from '../../theme/measures.ts';
import { Stack } from '../../theme/primitives.ts';
import { Chart } from '../../widgets/chart/Chart.tsx';
import { naturalHeight, useCamera } from '../../widgets/chart/use-camera.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { ChartBar } from './ChartBar.tsx';
import { Legend } from './Legend.tsx';
import { useDrawing, type Drawn } from './use-drawing.ts';

interface ChartViewProps extends Drawn {
  /** Which of the players is reading. */
  ownId?: string | null;
  /** Beside the zoom buttons. */
  action?: ReactNode;
}

const SHARE_OF_WINDOW = 0.6;

const Stage = styled.View<{ $height: number }>`
  height: ${({ $height }) => Math.round($height)}px;
`;

const Notes = styled(Stack)`
  padding: 0px ${GUTTER}px;
`;

/** A chart to read, within a page that scrolls. The reader's own seat starts ringed. */
export function ChartView({ ownId, action, ...drawn }: ChartViewProps): ReactNode {
  const { t } = useTranslation('seating');
  const window = useWindowDimensions();
  const { chart, unseated } = useDrawing(drawn);
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<number>();

  const { seats } = drawn.arrangement;
  const ownAt = ownId ? seats.findIndex(seat => seat.membershipId === ownId) : -1;
  const chosen = tapped ?? ownAt;
  const camera = useCamera(chart.floor, chart.floor.spots[chosen]);

  function caption(): string | undefined {
    if (tapped !== undefined) return chart.faces[tapped]?.spoken;
    const own = seats[ownAt];
    if (own) return t('own.seat', { row: own.row + 1, seat: own.index + 1 });
    return unseated.some(player => player.id === ownId) ? t('own.none') : undefined;
  }

  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <Stage
        $height={Math.min(
          naturalHeight(chart.floor, width) * camera.zoom,
          SHARE_OF_WINDOW * window.height,
        )}
      >
        <GestureHandlerRootView>
          <Chart
            {...chart}
            camera={camera}
            chosen={chosen}
            onPress={at => setTapped(at === tapped ? undefined : at)}
          />
        </GestureHandlerRootView>
      </Stage>
      <ChartBar camera={camera} caption={caption()} hint={t('hint')} action={action} />
      <Notes>
        {drawn.showing !== 'answers' && <Legend {...drawn} />}
        {unseated.length > 0 && (
          <Remark icon="account-alert-outline" tone="late" lines={4}>
            {t('unseated', {
              count: unseated.length,
              names: unseated.map(({ name }) => name).join(', '),
            })}
          </Remark>
        )}
      </Notes>
    </View>
  );
}
