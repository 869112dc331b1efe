import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterSubmitButton } from '../../widgets/fields/FooterSubmitButton.tsx';

export function AskButton({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('substitutions');
  const label = count === 0 ? t('find.choose') : t('find.ask', { count });
  return <FooterSubmitButton icon="send-outline" label={label} disabled={count === 0} />;
}
