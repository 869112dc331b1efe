import { useNavigation } from '@react-navigation/native';
import type { EnsembleSummary } from '@ripieno/contract/ensembles/schemas';
import { permits } from '@ripieno/contract/ensembles/terms';
import type {
  CandidateList,
  MemberCandidate,
  NetworkCandidate,
} from '@ripieno/contract/substitutions/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinFacts } from '../../formatters/facts.ts';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { whereabouts } from '../../formatters/whereabouts.ts';
import { countUnavailableEvents } from '../../model/substitution-defaults.ts';
import { Body, Detail, Stack } from '../../theme/primitives.ts';
import { FieldFrame } from '../../widgets/fields/FieldFrame.tsx';
import { Notice } from '../../widgets/Notice.tsx';
import { Remark } from '../../widgets/Remark.tsx';
import { CheckboxRow } from './CheckboxRow.tsx';
import { useCheckboxField } from './use-checkbox-field.ts';

interface CandidatesFieldProps {
  ensemble: EnsembleSummary;
  candidates: CandidateList;
  eventIds: readonly string[];
}

function MemberDetails({
  member,
  eventIds,
}: {
  member: MemberCandidate;
  eventIds: readonly string[];
}): ReactNode {
  const { t } = useTranslation(['substitutions', 'ensembles']);
  const count = countUnavailableEvents(member, eventIds);
  return (
    <>
      <Detail>{joinFacts(member.roleName, t(`ensembles:statuses.${member.status}`))}</Detail>
      {count > 0 && (
        <Remark icon="alert-outline" tone="late">
          {t('find.unavailableEvents', { count })}
        </Remark>
      )}
    </>
  );
}

function MusicianDetails({ musician }: { musician: NetworkCandidate }): ReactNode {
  const { t } = useTranslation('substitutions');
  const { t: translatePlaces } = useTranslation('places');
  const names = useInstrumentNames();
  return (
    <>
      <Detail>{joinFacts(names.name(musician.instrument), names.skill(musician))}</Detail>
      <Detail>
        {joinFacts(
          whereabouts(musician, translatePlaces) || t('find.unknownLocation'),
          translatePlaces(`kinds.${musician.kind}`),
        )}
      </Detail>
      {!!musician.text && (
        <Detail $tone="ink" numberOfLines={3}>
          {musician.text}
        </Detail>
      )}
    </>
  );
}

function NetworkNotice({
  ensemble,
  candidates,
}: Omit<CandidatesFieldProps, 'eventIds'>): ReactNode {
  const { t } = useTranslation('substitutions');
  const navigation = useNavigation();
  const isAdmin = permits(ensemble.permission, 'admin');
  if (candidates.missingInput === 'instrument')
    return <Notice>{t('find.missingInstrument')}</Notice>;
  if (candidates.missingInput === 'location') {
    const action = {
      label: t('find.setLocation'),
      onPress: () => navigation.navigate('EditListing', { ensembleId: ensemble.id }),
    };
    return <Notice action={isAdmin ? action : undefined}>{t('find.missingLocation')}</Notice>;
  }
  if (candidates.musicians.length === 0) return <Body $tone="muted">{t('find.noMusicians')}</Body>;
  return !isAdmin && <Remark icon="shield-check-outline">{t('find.needsApproval')}</Remark>;
}

export function CandidatesField({
  ensemble,
  candidates,
  eventIds,
}: CandidatesFieldProps): ReactNode {
  const { t } = useTranslation('substitutions');
  const { members, musicians } = candidates;
  const userIds = [...members, ...musicians].map(candidate => candidate.userId);
  const { error, getCheckboxProps } = useCheckboxField('userIds', userIds);

  return (
    <FieldFrame error={error}>
      <Stack $gap={16}>
        <FieldFrame label={t('find.members')}>
          {members.length === 0 && <Body $tone="muted">{t('find.noMembers')}</Body>}
          <View role="group" aria-label={t('find.members')}>
            {members.map(member => (
              <CheckboxRow
                key={member.userId}
                title={member.name}
                {...getCheckboxProps(member.userId)}
              >
                <MemberDetails member={member} eventIds={eventIds} />
              </CheckboxRow>
            ))}
          </View>
        </FieldFrame>
        <FieldFrame label={t('find.musicians')}>
          <NetworkNotice ensemble={ensemble} candidates={candidates} />
          <View role="group" aria-label={t('find.musicians')}>
            {musicians.map(musician => (
              <CheckboxRow
                key={musician.userId}
                title={musician.name}
                {...getCheckboxProps(musician.userId)}
              >
                <MusicianDetails musician={musician} />
              </CheckboxRow>
            ))}
          </View>
        </FieldFrame>
      </Stack>
    </FieldFrame>
  );
}
