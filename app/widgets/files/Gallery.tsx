import type { FileInfo } from '@ripieno/contract/files/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ON_DEVICE } from '../../model/files.ts';
import { Grow, Strong } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { QueryView } from '../QueryView.tsx';
import { Cover } from './Cover.tsx';
import { Pager, ToolBar } from './Pager.tsx';
import { SaveButton } from './SaveButton.tsx';
import type { SlidesProps } from './Slides.tsx';
import { usePageKeys } from './use-page-keys.ts';

/** Pictures to swipe through and zoom. The gesture libraries are fetched when first needed. */
export function ZoomablePictures(props: SlidesProps): ReactNode {
  const module = useQuery({
    queryKey: [ON_DEVICE, 'slides'],
    queryFn: () => import('./Slides.tsx'),
    staleTime: 'static',
  });
  return (
    <Grow>
      <QueryView query={module}>{({ Slides }) => <Slides {...props} />}</QueryView>
    </Grow>
  );
}

interface GalleryProps {
  pictures: FileInfo[];
  startAt: number;
  onClose(): void;
}

export function Gallery({ pictures, startAt, onClose }: GalleryProps): ReactNode {
  const { t } = useTranslation(['files', 'common']);
  const [index, setIndex] = useState(startAt);
  const picture = pictures[index];
  const turn = (step: number): void => setIndex(pictures[index + step] ? index + step : index);
  usePageKeys(turn);

  return (
    <Cover label={t('gallery.title')} onClose={onClose}>
      <ToolBar $gap={4}>
        <Button bare iconOnly icon="close" label={t('common:close')} onPress={onClose} />
        <Grow>
          <Strong numberOfLines={1}>{picture?.name}</Strong>
        </Grow>
        {picture && <SaveButton bare iconOnly file={picture} />}
      </ToolBar>
      <ZoomablePictures pictures={pictures} index={index} onIndexChange={setIndex} />
      {pictures.length > 1 && (
        <ToolBar $center>
          <Pager
            position={t('position', { number: index + 1, total: pictures.length })}
            back={{ label: t('gallery.previous'), disabled: index === 0 }}
            forward={{ label: t('gallery.next'), disabled: index === pictures.length - 1 }}
            onTurn={turn}
          />
        </ToolBar>
      )}
    </Cover>
  );
}
