import type { FileInfo } from '@ripieno/contract/files/schemas';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Image, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { styled } from 'styled-components/native';
import { usePictureUri } from '../../model/files.ts';
import { MAX_ZOOM } from '../../services/device-files.ts';
import { Grow } from '../../theme/primitives.ts';
import { Failure } from '../Failure.tsx';

export interface SlidesProps {
  pictures: FileInfo[];
  index: number;
  onIndexChange?(index: number): void;
}

const Stage = styled(Grow)`
  overflow: hidden;
`;

function Slide({ picture, room }: { picture: FileInfo; room: LayoutRectangle }): ReactNode {
  const thumbnail = usePictureUri(picture.fileKey);
  const full = usePictureUri(picture.fileKey, true);
  const uri = full.data ?? thumbnail.data;
  if (!uri && full.error)
    return <Failure reason={full.error.message} onRetry={() => void full.refetch()} />;
  const size = fitContainer((picture.width ?? 1) / (picture.height ?? 1), room);
  return (
    <Image accessible aria-label={picture.name} source={uri ? { uri } : undefined} style={size} />
  );
}

export function Slides({ pictures, index, onIndexChange }: SlidesProps): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const shown = useRef(index);
  const [room, setRoom] = useState<LayoutRectangle>();

  useEffect(() => {
    if (shown.current !== index) gallery.current?.setIndex(index);
  }, [index]);

  return (
    <Stage onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {/* Its own root, since on Android a modal lies outside the app's. */}
      <GestureHandlerRootView>
        {room && (
          <Gallery
            ref={gallery}
            data={pictures}
            initialIndex={index}
            windowSize={3}
            maxScale={MAX_ZOOM}
            keyExtractor={({ fileKey }) => fileKey}
            renderItem={picture => <Slide picture={picture} room={room} />}
            onIndexChange={reached => {
              shown.current = reached;
              onIndexChange?.(reached);
            }}
          />
        )}
      </GestureHandlerRootView>
    </Stage>
  );
}
