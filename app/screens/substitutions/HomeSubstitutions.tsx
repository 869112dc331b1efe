import { useNavigation } from '@react-navigation/native';
import type { ReceivedOffer } from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../formatters/facts.ts';
import { useDates } from '../../formatters/use-dates.ts';
import { toWallClock } from '../../formatters/zones.ts';
import { useOwnSubstitutions } from '../../model/substitutions.ts';
import { Detail } from '../../theme/primitives.ts';
import { NarrowStack } from '../../widgets/columns.ts';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { Row } from '../../widgets/Row.tsx';
import { EventDates } from './EventDates.tsx';
import { OfferButtons } from './OfferButtons.tsx';
import { OfferOverlaps } from './OfferOverlaps.tsx';
import { SubstitutionRow } from './SubstitutionRow.tsx';

function OfferRow({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation('substitutions');
  const navigation = useNavigation();
  const openOffer = (): void => navigation.navigate('SubstitutionOffer', { offerId: offer.id });
  const dates = useDates();
  const days = offer.events.map(({ startsAt }) =>
    dates.shortDay(toWallClock(startsAt, offer.timeZone).date),
  );
  const role = offer.roleName;
  if (offer.state === 'accepted')
    return (
      <Row
        wordy
        icon="check-circle-outline"
        title={t('home.accepted', { role })}
        detail={offer.ensembleName}
        onPress={openOffer}
      >
        <Detail numberOfLines={1}>{joinFacts(...new Set(days))}</Detail>
      </Row>
    );

  return (
    <Row
      title={t('offer.question', { role })}
      detail={joinFacts(offer.ensembleName, offer.city)}
      onPress={openOffer}
      footer={
        <NarrowStack>
          <OfferButtons offer={offer} onAccepted={openOffer} />
          {!offer.isMember && <Detail>{t('offer.disclosure')}</Detail>}
        </NarrowStack>
      }
    >
      <EventDates summary={offer} />
      <OfferOverlaps offer={offer} />
      {!!offer.note && (
        <Remark icon="note-text-outline" lines={3}>
          {offer.note}
        </Remark>
      )}
    </Row>
  );
}

/** The user's offers, and the open searches of the ensembles that they organize. */
export function HomeSubstitutions(): ReactNode {
  const { t } = useTranslation('substitutions');
  const dates = useDates();
  const { offers = [], substitutions = [] } = useOwnSubstitutions().data ?? {};
  const openSubstitutions = substitutions.filter(({ state }) => state === 'open');
  return (
    <>
      {offers.length > 0 && <GroupHeading>{t('home.offers')}</GroupHeading>}
      {offers.map(offer => (
        <OfferRow key={offer.id} offer={offer} />
      ))}
      {openSubstitutions.length > 0 && <GroupHeading>{t('home.searches')}</GroupHeading>}
      {openSubstitutions.map(substitution => {
        const {
          id,
          ensembleName,
          events: [firstEvent],
          timeZone,
        } = substitution;
        const firstDay =
          firstEvent && dates.shortDay(toWallClock(firstEvent.startsAt, timeZone).date);
        return (
          <SubstitutionRow
            key={id}
            substitution={substitution}
            detail={joinFacts(firstDay, ensembleName)}
          />
        );
      })}
    </>
  );
}
