import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import type { FollowTarget } from '../../model/follows.ts';
import { GUTTER, TOUCH_TARGET } from '../../theme/measures.ts';
import { Body, Hairline, Inline, RowTitle } from '../../theme/primitives.ts';
import { Touchable } from '../../widgets/Touchable.tsx';
import { useOpenAuthor } from '../network/use-open-author.ts';

export interface ListedAuthor extends FollowTarget {
  name: string;
  detail?: string;
}

const RowLayout = styled(Inline)`
  padding-right: ${GUTTER}px;
`;

const NameButton = styled(Touchable)`
  flex: 1;
  justify-content: center;
  min-height: ${TOUCH_TARGET + 20}px;
  padding: 10px 0px 10px ${GUTTER}px;
`;

/** A name that opens a profile or a public page. `children` are buttons beside it. */
export function AuthorRow({
  author,
  children,
}: {
  author: ListedAuthor;
  children: ReactNode;
}): ReactNode {
  const openAuthor = useOpenAuthor();
  return (
    <View role="group" aria-label={author.name}>
      <RowLayout>
        <NameButton onPress={() => openAuthor(author)}>
          <RowTitle numberOfLines={2}>{author.name}</RowTitle>
          {!!author.detail && (
            <Body $tone="muted" numberOfLines={2}>
              {author.detail}
            </Body>
          )}
        </NameButton>
        {children}
      </RowLayout>
      <Hairline />
    </View>
  );
}
