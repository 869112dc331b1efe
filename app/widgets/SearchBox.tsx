import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Input, InputBox } from '../theme/primitives.ts';
import { Button } from './Button.tsx';
import { Icon } from './Icon.tsx';

interface SearchBoxProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

const Box = styled(InputBox)`
  padding-left: 12px;
`;

export function SearchBox({ label, value, autoFocus, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Box>
      <Icon name="magnify" tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <Button bare iconOnly icon="close" label={t('list.clear')} onPress={() => onChange('')} />
      )}
    </Box>
  );
}
