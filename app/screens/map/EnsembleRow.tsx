import type { NearbyEnsemble } from '@ripieno/contract/places/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/session.tsx';
import { joinFacts } from '../../formatters/facts.ts';
import { whereabouts } from '../../formatters/whereabouts.ts';
import { ExpandingRow } from '../../widgets/ExpandingRow.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { PositionOffer } from '../positions/PositionOffer.tsx';
import { EnsembleActions } from './EnsembleActions.tsx';

interface EnsembleRowProps {
  ensemble: NearbyEnsemble;
  startsOpen: boolean;
}

export function EnsembleRow({ ensemble, startsOpen }: EnsembleRowProps): ReactNode {
  const { id, positions, membership } = ensemble;
  const { t } = useTranslation('places');
  const mayApply = useUser().kind === 'musician' && !membership;
  const roles = positions.map(position => position.roleName).join(', ');
  return (
    <ExpandingRow
      id={id}
      startsOpen={startsOpen}
      title={ensemble.name}
      detail={joinFacts(t(`types.${ensemble.type}`, { ns: 'ensembles' }), whereabouts(ensemble, t))}
      summary={
        !!roles && (
          <Remark icon="seat" tone="accent" lines={2}>
            {t('nearby.lookingFor', { roles })}
          </Remark>
        )
      }
    >
      {positions.map(position => (
        <PositionOffer key={position.id} ensembleId={id} position={position} mayApply={mayApply} />
      ))}
      {membership && (
        <Remark icon="check" tone="yes">
          {t(`nearby.membership.${membership}`)}
        </Remark>
      )}
      <EnsembleActions ensemble={ensemble} />
    </ExpandingRow>
  );
}
