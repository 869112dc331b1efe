import { useNavigation } from '@react-navigation/native';
import type { Part } from '@ripieno/contract/music/parts';
import { daysBetween } from '@ripieno/contract/plain-dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { todayIn, toWallClock } from '../../formatters/zones.ts';
import { Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { NarrowStack } from '../../widgets/columns.ts';
import { useSaveActions } from '../../widgets/files/SaveButton.tsx';
import { LabeledValue } from '../../widgets/LabeledValue.tsx';
import { useSavedKeys } from './use-saved-keys.ts';

interface OwnPartProps {
  part: Part;
  zone: string;
  /** The program that the viewer goes on through. */
  projectId?: string;
}

/** In a program, in line with the title beside the piece's number. */
const Facts = styled.View<{ $numbered: boolean }>`
  padding-left: ${({ $numbered }) => ($numbered ? 26 : 0)}px;
`;

export function OwnPart({ part, zone, projectId }: OwnPartProps): ReactNode {
  const { t } = useTranslation('music');
  const navigation = useNavigation();
  const dates = useDates();
  const [saving, printing] = useSaveActions(part.file);
  const isSaved = useSavedKeys().has(part.fileKey);
  const label = part.label || t('score');
  const { date } = toWallClock(part.uploadedAt, zone);
  const daysAgo = daysBetween(date, todayIn(zone));
  const day = [t('mine.today'), t('mine.yesterday')][daysAgo] ?? dates.date(date);

  return (
    <NarrowStack>
      <Facts $numbered={!!projectId}>
        <LabeledValue
          label={t('part.title')}
          value={joinFacts(label, t('pages', { count: part.pages }))}
        />
        <LabeledValue
          label={t('mine.updated')}
          value={isSaved ? t('mine.updatedAndSaved', { day }) : day}
        />
      </Facts>
      <Inline>
        <Button
          grow
          icon="book-open-page-variant-outline"
          label={t('part.open')}
          spokenLabel={t('part.openNamed', { label })}
          onPress={() =>
            navigation.navigate('Part', { pieceId: part.pieceId, partId: part.id, projectId })
          }
        />
        <Button grow={!printing} iconOnly={!!printing} {...saving} />
        {printing && <Button iconOnly {...printing} />}
      </Inline>
    </NarrowStack>
  );
}
