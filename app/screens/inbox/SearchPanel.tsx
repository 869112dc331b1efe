import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../widgets/Button.tsx';
import { SearchTools } from '../../widgets/SearchTools.tsx';

interface InboxSearch {
  text: string;
  unread: boolean;
}

export const NO_SEARCH: InboxSearch = { text: '', unread: false };

interface SearchPanelProps {
  label: string;
  search: InboxSearch;
  onChange(search: InboxSearch): void;
}

/** The search box and the unread filter above threads or conversations. */
export function SearchPanel({ label, search, onChange }: SearchPanelProps): ReactNode {
  const { t } = useTranslation('messages');
  return (
    <SearchTools label={label} value={search.text} onChange={text => onChange({ ...search, text })}>
      <Button
        iconOnly
        icon="message-badge-outline"
        label={t('onlyUnread')}
        chosen={search.unread}
        onPress={() => onChange({ ...search, unread: !search.unread })}
      />
    </SearchTools>
  );
}
