import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.tsx';
import { TextField, type TextFieldProps } from './TextField.tsx';

export function PasswordField({
  isNew,
  ...props
}: TextFieldProps & { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [visible, setVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!visible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <Button
          bare
          iconOnly
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'field.hidePassword' : 'field.showPassword')}
          onPress={() => setVisible(!visible)}
        />
      }
      {...props}
    />
  );
}
