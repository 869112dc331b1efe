import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { Ground, Grow } from '../theme/primitives.ts';
import { useWide } from '../theme/use-wide.ts';
import { useFrozenWhileUnsaved } from './fields/use-unsaved-guard.ts';
import { InDetailPane } from './pane.ts';

interface SplitProps {
  list: ReactNode;
  /** Shown only in a wide window. In a narrow one, navigate to the detail's own screen. */
  detail: ReactNode;
  /** Stands in for the detail while nothing is selected. */
  placeholder?: ReactNode;
}

const Panes = styled(Ground)`
  flex-direction: row;
`;

const ListPane = styled.View<{ $beside: boolean }>`
  border-color: ${({ theme }) => theme.line};
  ${({ $beside }) =>
    $beside
      ? 'width: 38%; min-width: 330px; max-width: 440px; border-right-width: 1px;'
      : 'flex: 1;'}
`;

const Placeholder = styled(Grow)`
  justify-content: center;
`;

const DetailPane = styled(Grow)<{ $hidden: boolean }>`
  ${({ $hidden }) => $hidden && 'display: none;'}
`;

export function Split({ list, detail, placeholder }: SplitProps): ReactNode {
  const wide = useWide();
  const isDetailMounted = useFrozenWhileUnsaved(wide) || wide;
  return (
    <Panes>
      <ListPane $beside={wide}>{list}</ListPane>
      {isDetailMounted && (
        <DetailPane $hidden={!wide}>
          <InDetailPane value>{detail || <Placeholder>{placeholder}</Placeholder>}</InDetailPane>
        </DetailPane>
      )}
    </Panes>
  );
}
