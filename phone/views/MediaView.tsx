import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { MediaViewProps } from '../../app/services/device-files.ts';

export function MediaView({
  url,
  kind,
  label,
  startAt,
  onPosition,
  onFail,
}: MediaViewProps): ReactNode {
  const source = useMemo(
    () => ({ uri: url, startPosition: Math.round(startAt * 1000) }),
    [url, startAt],
  );
  return (
    <Video
      controls
      source={source}
      aria-label={label}
      resizeMode="contain"
      // A recording that the user started must be heard with the ringer off, as it is at rehearsal.
      ignoreSilentSwitch="ignore"
      style={styles[kind]}
      onProgress={({ currentTime }) => onPosition(currentTime)}
      onSeek={({ seekTime }) => onPosition(seekTime)}
      onError={onFail}
    />
  );
}

// The system draws the same controls for sound as for video, and they need this much room.
const styles = StyleSheet.create({
  audio: { width: '100%', height: 160 },
  video: { width: '100%', aspectRatio: 16 / 9 },
});
