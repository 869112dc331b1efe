import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Detail, Padded } from '../theme/primitives.ts';
import { Button } from './Button.tsx';

interface MoreButtonProps {
  pages: UseInfiniteQueryResult;
  label?: string;
  onPress?(): void;
}

/** Fetches a query's next page, while it has one. */
export function MoreButton({ pages, label, onPress }: MoreButtonProps): ReactNode {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <Padded $center>
      {pages.isFetchNextPageError && (
        <Detail role="alert" $tone="danger">
          {pages.error.message}
        </Detail>
      )}
      <Button
        quiet
        label={label ?? t('list.more')}
        busy={pages.isFetchingNextPage}
        onPress={() => {
          onPress?.();
          void pages.fetchNextPage();
        }}
      />
    </Padded>
  );
}
