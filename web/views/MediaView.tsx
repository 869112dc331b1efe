import type { ReactNode } from 'react';
import type { MediaViewProps } from '../../app/services/device-files.ts';

export function MediaView({
  kind: Player,
  url,
  label,
  startAt,
  onPosition,
  onFail,
}: MediaViewProps): ReactNode {
  return (
    <Player
      controls
      autoPlay
      playsInline
      src={`${url}#t=${startAt}`}
      aria-label={label}
      style={{ width: '100%', aspectRatio: Player === 'video' ? 16 / 9 : undefined }}
      onTimeUpdate={event => onPosition(event.currentTarget.currentTime)}
      onSeeking={event => onPosition(event.currentTarget.currentTime)}
      onError={onFail}
    />
  );
}
