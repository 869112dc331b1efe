import type { Entry } from '@ripieno/contract/filing/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { RADIUS, TOUCH_TARGET } from '../../theme/measures.ts';
import type { Tone } from '../../theme/palettes.ts';
import { Detail, Grow, Inline } from '../../theme/primitives.ts';
import { Icon } from '../../widgets/Icon.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';
import { PagePreview } from './PagePreview.tsx';
import { useEntryWords } from './use-entry-words.ts';

interface PageTileProps {
  /** The part that the page belongs to. */
  entry: Entry;
  page: number;
  shape: number;
  onToggle(): void;
  onEdit(): void;
}

const Frame = styled.View<{ $tone?: Tone }>`
  margin: 4px;
  border-radius: ${RADIUS}px;
  border: 2px solid ${({ theme, $tone }) => ($tone ? theme[$tone] : 'transparent')};
`;

const Heading = styled.View`
  justify-content: center;
  min-height: ${TOUCH_TARGET}px;
  padding: 0px 6px;
`;

const NameButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  min-height: ${TOUCH_TARGET}px;
  padding: 0px 6px;
`;

const Toggle = styled(Touchable)`
  gap: 6px;
  padding: 0px 6px 6px;
`;

export function PageTile({ entry, page, shape, onToggle, onEdit }: PageTileProps): ReactNode {
  const { t } = useTranslation('filing');
  const { name, problem } = useEntryWords(entry);
  const starts = entry.part.firstPage === page;
  const tone = problem ? 'late' : 'accent';
  return (
    <Frame $tone={starts ? tone : undefined}>
      {starts ? (
        <NameButton aria-label={t('cuts.edit', { name, page })} onPress={onEdit}>
          <Grow>
            <Detail $strong $tone="ink" numberOfLines={2}>
              {name}
            </Detail>
          </Grow>
          <Icon name={problem ? 'help-circle-outline' : 'pencil-outline'} tone={tone} size={20} />
        </NameButton>
      ) : (
        <Heading>
          <Detail numberOfLines={2}>{name}</Detail>
        </Heading>
      )}
      <Toggle
        role="checkbox"
        aria-checked={starts}
        aria-label={t('cuts.startsOn', { page })}
        disabled={page === 1}
        onPress={onToggle}
      >
        <PagePreview fileId={entry.file.id} page={page} shape={shape} />
        <Inline $gap={4}>
          <Icon
            name={starts ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={starts ? tone : 'muted'}
            size={20}
          />
          <Detail>{t('page', { page })}</Detail>
        </Inline>
      </Toggle>
    </Frame>
  );
}
