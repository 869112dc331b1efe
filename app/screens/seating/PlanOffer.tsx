import type { Ensemble } from '@ripieno/contract/ensembles/schemas';
import { readChairs } from '@ripieno/contract/seating/chairs';
import { readyPlan } from '@ripieno/contract/seating/ready-plan';
import type { Player } from '@ripieno/contract/seating/schemas';
import type { Layout } from '@ripieno/contract/seating/terms';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { joinFacts } from '../../formatters/facts.ts';
import { useCreatePlan, usePlans } from '../../model/seating.ts';
import { Body, Hairline, Padded, RowTitle } from '../../theme/primitives.ts';
import { Button } from '../../widgets/Button.tsx';
import { ButtonRow } from '../../widgets/ButtonRow.tsx';
import { NarrowStack } from '../../widgets/columns.ts';
import { Menu } from '../../widgets/Menu.tsx';
import { OpenInvitationsRemark } from '../invitations/OpenInvitationsRemark.tsx';
import { ChartView } from './ChartView.tsx';
import { LayoutChoice } from './LayoutChoice.tsx';

interface PlanOfferProps {
  projectId: string;
  ensemble: Ensemble;
  players: Player[];
  onCreated?(): void;
}

const NOBODY: Player[] = [];

/** Shows the plan that a project would start with, or copies another project's. */
export function PlanOffer({ projectId, ensemble, players, onCreated }: PlanOfferProps): ReactNode {
  const { t } = useTranslation('seating');
  const [layout, setLayout] = useState<Layout>();
  const others =
    usePlans(ensemble.id).data?.plans.filter(plan => plan.projectId !== projectId) ?? [];
  const create = useCreatePlan(projectId, () => onCreated?.());
  const offered = useMemo(
    () => readyPlan(ensemble.type, readChairs(ensemble), players, layout),
    [ensemble, players, layout],
  );

  return (
    <>
      <ScrollView>
        <Padded>
          <RowTitle role="heading" aria-level={2}>
            {t('offer.title', { count: offered.seats.length })}
          </RowTitle>
          <Body $tone="muted">{t('offer.text')}</Body>
          <OpenInvitationsRemark ensembleId={ensemble.id} />
        </Padded>
        <ChartView
          key={offered.layout}
          lineUp={ensemble}
          arrangement={offered}
          players={NOBODY}
          showing="blocks"
        />
        <Padded>
          <NarrowStack>
            <LayoutChoice value={offered.layout} onChange={setLayout} />
          </NarrowStack>
        </Padded>
      </ScrollView>
      <Hairline />
      <Padded>
        <ButtonRow>
          <Button
            filled
            label={t('offer.accept')}
            busy={create.isPending}
            onPress={() => create.mutate({ layout: offered.layout })}
          />
          <Menu
            label={t('offer.copy')}
            trigger={open => (
              <Button
                icon="content-copy"
                label={t('offer.copy')}
                disabled={create.isPending}
                onPress={open}
              />
            )}
            items={others.map(plan => ({
              label: joinFacts(plan.theme, t('seats', { count: plan.seatCount })),
              onPress: () => create.mutate({ copyFrom: plan.projectId }),
            }))}
          />
        </ButtonRow>
      </Padded>
    </>
  );
}
