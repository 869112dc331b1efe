import { useIsFocused } from '@react-navigation/native';
import { MINUTE } from '@ripieno/contract/durations';
import type { FileInfo } from '@ripieno/contract/files/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/device.tsx';
import { useMediaUrl } from '../../model/files.ts';
import { Stack } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { Notice } from '../Notice.tsx';
import { FileLine } from './FileLine.tsx';
import { SaveButton } from './SaveButton.tsx';

let stopActivePlayer: (() => void) | undefined;

/** Stops the previous player, so that two recordings never play simultaneously. */
function setActivePlayer(stop: () => void): void {
  stopActivePlayer?.();
  stopActivePlayer = stop;
}

/** A line for an audio or video file, which unfolds into a player. Nothing is fetched before. */
export function MediaPlayer({ file }: { file: FileInfo }): ReactNode {
  const { t } = useTranslation('files');
  const { MediaView } = useDevice().views;
  const {
    data: url,
    isPending,
    submittedAt,
    mutate: fetchUrl,
    reset: stop,
  } = useMediaUrl(file.fileKey);
  const [startAt, setStartAt] = useState(0);
  const [unplayable, setUnplayable] = useState(false);
  const position = useRef(0);
  const focused = useIsFocused();
  const { name } = file;

  useEffect(() => {
    if (!focused) stop();
  }, [focused, stop]);

  function play(): void {
    setActivePlayer(stop);
    setUnplayable(false);
    setStartAt(position.current);
    fetchUrl();
  }

  function close(): void {
    position.current = 0;
    stop();
  }

  function onFail(): void {
    // A long recording outlives its link, and goes on from the same place with a new one.
    if (Date.now() - submittedAt > MINUTE) return play();
    stop();
    setUnplayable(true);
  }

  return (
    <Stack>
      <FileLine
        file={file}
        trailing={
          <>
            <SaveButton bare iconOnly file={file} />
            <Button
              iconOnly
              busy={isPending}
              icon={url ? 'stop' : 'play'}
              label={t(url ? 'player.stop' : 'player.play', { name })}
              onPress={url ? close : play}
            />
          </>
        }
      />
      {!!url && (
        <MediaView
          url={url}
          kind={file.kind === 'audio' ? 'audio' : 'video'}
          label={name}
          startAt={startAt}
          onPosition={seconds => (position.current = seconds)}
          onFail={onFail}
        />
      )}
      {unplayable && <Notice tone="late">{t('player.unplayable')}</Notice>}
    </Stack>
  );
}
