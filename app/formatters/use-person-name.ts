import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** The server gives null for the name of someone who has deleted their account. */
export function usePersonName(): (name: string | null) => string {
  const { t } = useTranslation('accounts');
  return useCallback(name => name || t('deletedUser'), [t]);
}
