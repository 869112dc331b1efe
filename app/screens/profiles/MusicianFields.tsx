import { ENTRY_TYPES, LEVELS } from '@ripieno/contract/places/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../widgets/fields/NumberField.tsx';
import { SelectField } from '../../widgets/fields/SelectField.tsx';
import { TextField } from '../../widgets/fields/TextField.tsx';
import { useInstrumentOptions } from '../../widgets/fields/use-instrument-options.ts';
import { RepeatedFields } from './RepeatedFields.tsx';

/** Instruments, experience and education. */
export function MusicianFields(): ReactNode {
  const { t } = useTranslation('places');
  const instruments = useInstrumentOptions();
  const levels = [
    { value: null, label: t('profileEditor.noLevel') },
    ...LEVELS.map(value => ({ value, label: t(`levels.${value}`) })),
  ];
  return (
    <>
      <RepeatedFields
        name="instruments"
        heading={t('profile.instruments')}
        addLabel={t('profileEditor.addInstrument')}
        blank={{ instrument: '', years: null, level: null }}
      >
        {item => ({
          main: (
            <SelectField
              name={`${item}.instrument`}
              label={t('filters.instrument')}
              options={instruments}
            />
          ),
          left: <NumberField name={`${item}.years`} label={t('profileEditor.years')} />,
          right: (
            <SelectField name={`${item}.level`} label={t('profileEditor.level')} options={levels} />
          ),
        })}
      </RepeatedFields>
      {ENTRY_TYPES.map(type => (
        <RepeatedFields
          key={type}
          name={`entries.${type}`}
          heading={t(`entries.${type}.heading`)}
          addLabel={t(`entries.${type}.add`)}
          blank={{ title: '', from: null, to: null }}
        >
          {item => ({
            main: <TextField name={`${item}.title`} label={t(`entries.${type}.title`)} />,
            left: <NumberField name={`${item}.from`} label={t('profileEditor.from')} />,
            right: (
              <NumberField
                name={`${item}.to`}
                label={t('profileEditor.to')}
                placeholder={t('profileEditor.ongoing')}
              />
            ),
          })}
        </RepeatedFields>
      ))}
    </>
  );
}
