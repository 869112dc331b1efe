import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFiling } from '../../model/filing.ts';
import { Button } from '../../widgets/Button.tsx';

export function FilePartsButton({ pieceId }: { pieceId: string }): ReactNode {
  const { t } = useTranslation('filing');
  const navigation = useNavigation();
  const count = useFiling(pieceId).data?.files.length;
  return (
    <Button
      filled
      icon="file-multiple-outline"
      label={count ? t('resume', { count }) : t('title')}
      onPress={() => navigation.navigate('FileParts', { pieceId })}
    />
  );
}
