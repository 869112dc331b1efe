import type { Entry } from '@ripieno/contract/filing/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { Detail } from '../../theme/primitives.ts';
import { useWide } from '../../theme/use-wide.ts';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { PagePreview } from './PagePreview.tsx';
import { useEntryWords } from './use-entry-words.ts';

const PreviewFrame = styled.View<{ $wide: boolean }>`
  width: ${({ $wide }) => ($wide ? 200 : 104)}px;
`;

export function EntryRow({ entry, onPress }: { entry: Entry; onPress(): void }): ReactNode {
  const { t } = useTranslation('filing');
  const wide = useWide();
  const { hasLargeText } = useTheme();
  const { file, part, outcome, replaces, joins } = entry;
  const { holders, pages, problem } = useEntryWords(entry);
  const isPlaced = outcome === 'ready' || outcome === 'clash';
  const labelsOf = (parts: Entry['joins']): string =>
    [...new Set(parts.map(({ label }) => label || t('entry.score')))].join(', ');
  return (
    <Row
      fill
      title={isPlaced ? holders : part.label || holders}
      detail={joinFacts(isPlaced ? part.label : '', pages)}
      leading={
        // With large text a phone has no room for it. The row's dialog shows the page too.
        (wide || !hasLargeText) && (
          <PreviewFrame $wide={wide}>
            <PagePreview fileId={file.id} page={part.firstPage} shape={1.1} />
          </PreviewFrame>
        )
      }
      onPress={onPress}
    >
      <Detail numberOfLines={3}>{file.name}</Detail>
      {!!problem && (
        <Remark icon="help-circle-outline" tone={outcome === 'clash' ? 'danger' : 'late'}>
          {problem}
        </Remark>
      )}
      {replaces.length > 0 && (
        <Remark icon="swap-horizontal" tone="late">
          {t('entry.replaces', { labels: labelsOf(replaces) })}
        </Remark>
      )}
      {joins.length > 0 && (
        <Remark icon="plus">{t('entry.joins', { labels: labelsOf(joins) })}</Remark>
      )}
    </Row>
  );
}
