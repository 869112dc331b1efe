import { useNavigation } from '@react-navigation/native';
import { FILE_KINDS, type FileKind } from '@ripieno/contract/files/terms';
import type { ReceivedFile } from '@ripieno/contract/messages/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { joinFacts } from '../../formatters/facts.ts';
import { usePersonName } from '../../formatters/use-person-name.ts';
import { useSentAt } from '../../formatters/use-sent-at.ts';
import { useReceivedFiles } from '../../model/messages.ts';
import { normalizeSearchText } from '../../model/search-text.ts';
import { GUTTER } from '../../theme/measures.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { EmptyState } from '../../widgets/EmptyState.tsx';
import { FileLine } from '../../widgets/files/FileLine.tsx';
import { List } from '../../widgets/List.tsx';
import { QueryView } from '../../widgets/QueryView.tsx';
import { FilterMenu, NoMatch, SearchTools } from '../../widgets/SearchTools.tsx';
import { Touchable } from '../../widgets/Touchable.tsx';

interface ReceivedFilesProps {
  onOpenMessage(messageId: string): void;
}

const Frame = styled(Inline)`
  padding-right: ${GUTTER}px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.line};
`;

const Opener = styled(Touchable)`
  flex: 1;
  padding: 10px 0px 10px ${GUTTER}px;
`;

function FileRow({
  received,
  onOpenMessage,
}: ReceivedFilesProps & { received: ReceivedFile }): ReactNode {
  const { file, messageId, authorName, sentAt } = received;
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const origin = joinFacts(usePersonName()(authorName), useSentAt().day(sentAt));
  return (
    <Frame $gap={0}>
      <Opener onPress={() => navigation.navigate('File', { fileKey: file.fileKey })}>
        <FileLine file={file}>
          <Detail>{origin}</Detail>
        </FileLine>
      </Opener>
      <Button
        bare
        iconOnly
        icon="email-open-outline"
        label={t('files.openMessage', { name: file.name })}
        onPress={() => onOpenMessage(messageId)}
      />
    </Frame>
  );
}

export function ReceivedFiles({ onOpenMessage }: ReceivedFilesProps): ReactNode {
  const { t } = useTranslation('messages');
  const [{ text, kind }, setSearch] = useState<{ text: string; kind?: FileKind }>({ text: '' });
  const q = normalizeSearchText(text);
  const query = useReceivedFiles({ q, kind });
  const kinds = [undefined, ...FILE_KINDS].map(option => ({
    label: t(`files.kinds.${option ?? 'all'}`),
    chosen: option === kind,
    onPress: () => setSearch({ text, kind: option }),
  }));
  return (
    <>
      <SearchTools
        label={t('files.search')}
        value={text}
        onChange={typed => setSearch({ text: typed, kind })}
      >
        <FilterMenu items={kinds} isOn={!!kind} />
      </SearchTools>
      <QueryView query={query}>
        {({ pages }) => (
          <List
            key={`${q} ${kind}`}
            items={pages.flatMap(page => page.files)}
            pages={query}
            keyOf={received => String(received.serial)}
            renderItem={received => <FileRow received={received} onOpenMessage={onOpenMessage} />}
            empty={
              q || kind ? (
                <NoMatch searched={q !== ''} onShowAll={() => setSearch({ text: '' })} />
              ) : (
                <EmptyState
                  icon="paperclip"
                  title={t('files.emptyTitle')}
                  text={t('files.emptyText')}
                />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  );
}
