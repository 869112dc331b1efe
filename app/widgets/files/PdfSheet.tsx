import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useDevice } from '../../contexts/device.tsx';
import { useRemovePersistentFiles, usePersistentFile } from '../../model/persistent-files.ts';
import { useIsOnline } from '../../model/use-is-online.ts';
import { Grow } from '../../theme/primitives.ts';
import { Failure } from '../Failure.tsx';
import { QueryView } from '../QueryView.tsx';
import type { Reading } from './use-reading.ts';

/** A tap on this much of the width, at either side, turns the page. */
const TURNING_EDGE = 0.35;

// A white page needs something darker around it to have edges.
const Stand = styled(Grow)`
  background-color: ${({ theme }) => (theme.isDark ? theme.ground : theme.line)};
`;

interface PdfSheetProps {
  reading: Reading;
  onTapMiddle(): void;
}

/** The page being read, or why it cannot be shown. */
export function PdfSheet({ reading, onTapMiddle }: PdfSheetProps): ReactNode {
  const { t } = useTranslation('files');
  const { accent } = useTheme();
  const device = useDevice();
  const { PdfView } = device.views;
  const { fileKey, page, pages, zoom, fault } = reading;
  const file = usePersistentFile(fileKey);
  const removeFiles = useRemovePersistentFiles();
  const isOnline = useIsOnline();

  function onTap(across: number): void {
    if (across < TURNING_EDGE) reading.turn(-1);
    else if (across > 1 - TURNING_EDGE) reading.turn(1);
    else onTapMiddle();
  }

  function retry(): void {
    if (fault === 'unavailable') return device.reload?.();
    // The stored copy may be corrupt, but offline it cannot be replaced.
    if (!isOnline) return reading.setFault(undefined);
    removeFiles.mutate([fileKey], { onSettled: () => reading.setFault(undefined) });
  }

  if (fault) {
    return (
      <Grow>
        <Failure reason={t(`reader.${fault}`)} onRetry={retry} />
      </Grow>
    );
  }
  return (
    <Grow>
      <QueryView query={file}>
        {uri => (
          <Stand>
            {pages === 0 && (
              <ActivityIndicator
                size="large"
                color={accent}
                aria-label={t('reader.opening')}
                style={StyleSheet.absoluteFill}
              />
            )}
            <PdfView
              key={uri}
              uri={uri}
              page={page}
              zoom={zoom}
              label={t('reader.page', { page, pages })}
              onLoad={reading.setPages}
              onFail={reading.setFault}
              onSwipeTo={reading.goTo}
              onZoom={reading.zoomTo}
              onTap={onTap}
            />
          </Stand>
        )}
      </QueryView>
    </Grow>
  );
}
