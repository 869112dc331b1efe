import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../widgets/fields/TextField.tsx';

export function PieceNameFields(): ReactNode {
  const { t } = useTranslation('music');
  return (
    <>
      <TextField name="title" label={t('fields.title')} />
      <TextField
        name="composer"
        autoCapitalize="words"
        label={t('fields.composer')}
        hint={t('fields.composerHint')}
      />
      <TextField name="arranger" autoCapitalize="words" label={t('fields.arranger')} />
    </>
  );
}
