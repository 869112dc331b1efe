import { FILE_KINDS, FILE_LIMITS, MEGABYTE } from '@ripieno/contract/files/terms';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../contexts/device.tsx';
import { useFileInfo } from '../../model/files.ts';
import type { UploadOptions } from '../../model/uploads.ts';
import type { LocalFile } from '../../services/device-files.ts';
import { isRefusal } from '../../services/failures.ts';
import { Detail, Stack } from '../../theme/primitives.ts';
import { Button } from '../Button.tsx';
import { ButtonRow } from '../ButtonRow.tsx';
import { FieldFrame } from '../fields/FieldFrame.tsx';
import { useField, type FieldProps } from '../fields/use-field.ts';
import { DropZone } from './DropZone.tsx';
import { FileLine } from './FileLine.tsx';
import { UploadList } from './UploadList.tsx';
import { useFieldUploads } from './use-field-uploads.ts';
import { usePickers } from './use-pickers.ts';

interface AttachmentsFieldProps extends FieldProps, UploadOptions {
  max?: number;
}

interface AttachedProps {
  fileKey: string;
  onRemove(fileKey: string): void;
}

const Attached = memo(function Attached({ fileKey, onRemove }: AttachedProps): ReactNode {
  const { t } = useTranslation('files');
  const { data: file, error } = useFileInfo(fileKey);
  const name = file?.name ?? t('file');
  const remove = (
    <Button
      bare
      iconOnly
      icon="close"
      label={t('upload.remove', { name })}
      onPress={() => onRemove(fileKey)}
    />
  );
  return (
    <FileLine file={file} name={name} trailing={remove}>
      {isRefusal(error, 'not_found') && <Detail $tone="danger">{t('field.gone')}</Detail>}
      {file?.mime.startsWith('image/hei') && (
        <Detail $tone="late">{t('field.keepsLocation')}</Detail>
      )}
    </FileLine>
  );
});

/** Files that upload as soon as they are chosen. The field's value is the list of their keys. */
export function AttachmentsField(props: AttachmentsFieldProps): ReactNode {
  const { name, label, ensembleId, kinds = FILE_KINDS, max = FILE_LIMITS.batch } = props;
  const { t } = useTranslation('files');
  const canDrop = !!useDevice().files.watchDrops;
  const { value = [], error, attach, onChange } = useField<string[]>(name);
  const batch = useFieldUploads(name, { ensembleId, kinds }, keys => onChange([...value, ...keys]));
  const pick = usePickers(add);
  const videos = kinds.includes('video');
  const only = kinds.length === 1 && kinds[0] === 'pdf' ? 'pdf' : undefined;
  const limit = FILE_LIMITS.bytes / MEGABYTE;
  const hint = props.hint ?? t(canDrop ? 'field.dropHint' : 'field.hint', { limit });

  function add(files: LocalFile[]): void {
    if (value.length + batch.uploads.length + files.length <= max) batch.add(files);
    else Toast.show({ type: 'error', text1: t('upload.tooMany', { count: max }) });
  }

  const remove = useLatestCallback((fileKey: string) => {
    onChange(value.filter(key => key !== fileKey));
    batch.withdraw(fileKey);
  });

  return (
    <DropZone onFiles={add}>
      <FieldFrame label={label} hint={hint} error={error}>
        <Stack>
          {value.map(fileKey => (
            <Attached key={fileKey} fileKey={fileKey} onRemove={remove} />
          ))}
          <UploadList {...batch} />
          <ButtonRow>
            {kinds.some(kind => kind !== 'image' && kind !== 'video') && (
              <Button
                ref={attach}
                icon="paperclip"
                label={t('field.addFiles')}
                onPress={() => pick.documents({ only, multiple: true })}
              />
            )}
            {kinds.includes('image') && (
              <Button
                icon="image-outline"
                label={t(videos ? 'field.addMedia' : 'field.addPhotos')}
                onPress={() => pick.media({ videos, multiple: true })}
              />
            )}
          </ButtonRow>
        </Stack>
      </FieldFrame>
    </DropZone>
  );
}
