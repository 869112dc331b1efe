import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../services/device-files.ts';
import { Grow, Inline, Stack } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { FieldFrame } from '../fields/FieldFrame.tsx';
import { useField, type FieldProps } from '../fields/use-field.ts';
import { DropZone } from './DropZone.tsx';
import { Picture } from './Picture.tsx';
import { UploadList } from './UploadList.tsx';
import { useFieldUploads } from './use-field-uploads.ts';
import { usePickers } from './use-pickers.ts';

/** One picture. The field's value is its key, or null. */
export function PictureField({
  name,
  label,
  hint,
  ensembleId,
}: FieldProps & { ensembleId?: string }): ReactNode {
  const { t } = useTranslation('files');
  const { value, error, onChange } = useField<string | null>(name);
  const batch = useFieldUploads(name, { ensembleId, kinds: ['image'] }, ([key = null]) => set(key));
  const pick = usePickers(replace);

  function set(fileKey: string | null): void {
    if (value) batch.withdraw(value);
    onChange(fileKey);
  }

  function replace(files: LocalFile[]): void {
    batch.clear();
    batch.add(files.slice(0, 1));
  }

  return (
    <DropZone onFiles={replace}>
      <FieldFrame label={label} hint={hint} error={error}>
        <Stack>
          <Inline $gap={12}>
            {!!value && <Picture fileKey={value} label={label} size={104} />}
            <Grow>
              <ButtonRow>
                <Button
                  icon="image-outline"
                  label={t(value ? 'field.changePicture' : 'field.choosePicture')}
                  onPress={() => pick.media()}
                />
                {!!value && (
                  <Button
                    quiet
                    icon="close"
                    label={t('field.removePicture')}
                    onPress={() => set(null)}
                  />
                )}
              </ButtonRow>
            </Grow>
          </Inline>
          <UploadList {...batch} />
        </Stack>
      </FieldFrame>
    </DropZone>
  );
}
