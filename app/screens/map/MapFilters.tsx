import { ENSEMBLE_TYPES } from '@ripieno/contract/ensembles/terms';
import type { MapFilter } from '@ripieno/contract/places/map';
import { ANNOUNCEMENT_KINDS, type MapType } from '@ripieno/contract/places/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useUser } from '../../contexts/session.tsx';
import { GUTTER } from '../../theme/measures.ts';
import { Inline } from '../../theme/primitives.ts';
import { useInstrumentOptions } from '../../widgets/fields/use-instrument-options.ts';
import { Select, type SelectOption } from '../../widgets/Select.tsx';

interface MapFiltersProps {
  filter: MapFilter;
  onChange(filter: MapFilter): void;
  /** After the filters. */
  children: ReactNode;
}

const Bar = styled(Inline)`
  padding: 8px ${GUTTER}px 12px;
  background-color: ${({ theme }) => theme.panel};
`;

const Share = styled.View`
  flex: 1 1 auto;
`;

export function MapFilters({ filter, onChange, children }: MapFiltersProps): ReactNode {
  const { t } = useTranslation(['places', 'ensembles']);
  const isMusician = useUser().kind === 'musician';
  const instruments = useInstrumentOptions();
  const ensembleTypes = ENSEMBLE_TYPES.map(value => ({
    value,
    label: t(`ensembles:types.${value}`),
  }));
  const grouped = (group: string, options: SelectOption<MapType>[]): SelectOption<MapType>[] =>
    options.map(option => ({ ...option, group }));
  const allTypes = [
    ...grouped(t('filters.ensembles'), [
      { value: 'ensembles', label: t('filters.allEnsembles') },
      { value: 'positions', label: t('positions.title') },
      ...ensembleTypes,
    ]),
    ...grouped(t('filters.musicians'), [
      { value: 'announcements', label: t('filters.allMusicians') },
      ...ANNOUNCEMENT_KINDS.map(value => ({ value, label: t(`kinds.${value}`) })),
    ]),
  ];

  return (
    <Bar>
      {isMusician && (
        <Share>
          <Select
            label={t('filters.instrument')}
            prompt={t('filters.instrument')}
            value={filter.instrument ?? null}
            options={[{ value: null, label: t('filters.anyInstrument') }, ...instruments]}
            onChange={instrument => onChange({ ...filter, instrument: instrument ?? undefined })}
          />
        </Share>
      )}
      <Share>
        <Select
          label={t('filters.type')}
          prompt={t('filters.type')}
          value={filter.type ?? null}
          options={[
            { value: null, label: t('filters.anyType') },
            ...(isMusician ? allTypes : ensembleTypes),
          ]}
          onChange={type => onChange({ ...filter, type: type ?? undefined })}
        />
      </Share>
      {children}
    </Bar>
  );
}
