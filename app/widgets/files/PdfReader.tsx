import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { MAX_ZOOM } from '../../services/device-files.ts';
import { RADIUS } from '../../theme/measures.ts';
import { Detail, Grow, Inline } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { Menu, type MenuItem } from '../Menu.tsx';
import { Screen } from '../Screen.tsx';
import { Cover } from './Cover.tsx';
import { Pager, ToolBar } from './Pager.tsx';
import { PdfSheet } from './PdfSheet.tsx';
import { useSaveActions } from './SaveButton.tsx';
import { usePageKeys } from './use-page-keys.ts';
import { useReading, type ReadingOptions } from './use-reading.ts';

const ZOOM_STEP = 0.5;

interface PdfReaderProps extends ReadingOptions {
  /** To go on to another file, change this prop and not the key, so that full screen stays on. */
  file: { fileKey: string; name: string };
  title: string;
  subtitle?: string;
  /** Shown on the last page, to say where `onPastEnd` leads. */
  nextTitle?: string;
  /** For the menu, after saving and printing. */
  menuItems?: readonly MenuItem[];
}

const Corner = styled.View`
  position: absolute;
  right: 4px;
  bottom: 4px;
  opacity: 0.7;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.panel};
`;

// Above the bar and not in it, so that the last page keeps its size.
const UpNext = styled.View`
  position: absolute;
  left: 0px;
  top: -24px;
  max-width: 100%;
  padding: 2px 16px;
  border-top-right-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.panel};
`;

/** A whole screen to read or play from. The file stays on the device for reading offline. */
export function PdfReader({
  file,
  title,
  subtitle,
  nextTitle,
  menuItems = [],
  ...options
}: PdfReaderProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const { display } = useDevice();
  const focused = useIsFocused();
  const reading = useReading(file.fileKey, options);
  const saveActions = useSaveActions({ ...file, mime: 'application/pdf' });
  const [wantsFull, setWantsFull] = useState(false);
  const full = wantsFull && focused;
  const { page, pages, zoom, canTurn, turn, zoomTo } = reading;
  const toggleFull = (): void => setWantsFull(!full);
  const upNext = page === pages && nextTitle && t('reader.upNext', { title: nextTitle });
  const sheet = <PdfSheet reading={reading} onTapMiddle={toggleFull} />;

  usePageKeys(turn, focused);
  useEffect(() => (focused ? display.keepAwake() : undefined), [display, focused]);
  useEffect(
    () => (full ? display.fillScreen(() => setWantsFull(false)) : undefined),
    [display, full],
  );

  return (
    <Screen
      layout="fill"
      title={title}
      subtitle={subtitle}
      actions={<Menu label={t('common:more')} items={[...saveActions, ...menuItems]} />}
    >
      {full ? (
        <Cover label={title} onClose={toggleFull}>
          <Grow>
            {sheet}
            <Corner>
              <Button
                bare
                iconOnly
                icon="fullscreen-exit"
                label={t('reader.leaveFull')}
                onPress={toggleFull}
              />
            </Corner>
          </Grow>
        </Cover>
      ) : (
        sheet
      )}
      {/* Stays mounted below the cover, so that the focus can return to it. */}
      <ToolBar $spread $gap={0}>
        <Pager
          position={pages > 0 ? t('position', { number: page, total: pages }) : ''}
          back={{ label: t('reader.previous'), disabled: !canTurn(-1) }}
          forward={{ label: upNext || t('reader.next'), disabled: !canTurn(1) }}
          onTurn={turn}
        />
        <Inline $gap={0}>
          <Button
            bare
            iconOnly
            icon="magnify-minus-outline"
            label={t('reader.zoomOut')}
            disabled={zoom === 1}
            onPress={() => zoomTo(zoom - ZOOM_STEP)}
          />
          <Button
            bare
            iconOnly
            icon="magnify-plus-outline"
            label={t('reader.zoomIn')}
            disabled={zoom === MAX_ZOOM}
            onPress={() => zoomTo(zoom + ZOOM_STEP)}
          />
          <Button bare iconOnly icon="fullscreen" label={t('reader.full')} onPress={toggleFull} />
        </Inline>
        {!!upNext && (
          <UpNext>
            <Detail numberOfLines={1}>{upNext}</Detail>
          </UpNext>
        )}
      </ToolBar>
    </Screen>
  );
}
