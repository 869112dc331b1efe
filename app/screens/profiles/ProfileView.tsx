import type { Profile, ProfileEntry } from '@ripieno/contract/places/profiles';
import { ENTRY_TYPES } from '@ripieno/contract/places/terms';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useInstrumentNames } from '../../formatters/use-instrument-names.ts';
import { GUTTER } from '../../theme/measures.ts';
import {
  Body,
  Grow,
  Hairline,
  Inline,
  Padded,
  Stack,
  Strong,
  Title,
} from '../../theme/primitives.ts';
import { ContentColumn } from '../../widgets/columns.ts';
import { Avatar } from '../../widgets/files/Avatar.tsx';
import { GroupHeading } from '../../widgets/GroupHeading.tsx';
import { RefreshScrollView } from '../../widgets/RefreshScrollView.tsx';
import { AuthorPostList } from '../feed/AuthorPostList.tsx';
import { ProfileActions } from './ProfileActions.tsx';

interface ProfileViewProps {
  profile: Profile;
  /** Lines on who sees what. */
  remarks: ReactNode;
  announcements: ReactNode;
}

const Fact = styled.View`
  padding: 4px ${GUTTER}px 12px;
`;

export function ProfileView({ profile, remarks, announcements }: ProfileViewProps): ReactNode {
  const queryClient = useQueryClient();
  const { t } = useTranslation('places');
  const names = useInstrumentNames();

  function yearsOf(entry: ProfileEntry): string {
    const [from, to] = [entry.from.slice(0, 4), entry.to?.slice(0, 4)];
    if (!to) return t('profile.since', { year: from });
    return from === to ? from : `${from}–${to}`;
  }

  const details = (
    <>
      <Padded $gap={12}>
        <Inline $gap={16}>
          <Avatar name={profile.name} fileKey={profile.photo?.fileKey} size={88} />
          <Grow>
            <Title role="heading" aria-level={2}>
              {profile.name}
            </Title>
            {!!profile.city && <Body $tone="muted">{profile.city}</Body>}
          </Grow>
        </Inline>
        {!!profile.about && <Body>{profile.about}</Body>}
        {!!remarks && <Stack $gap={4}>{remarks}</Stack>}
        <ProfileActions profile={profile} />
      </Padded>
      <Hairline />
      <Facts
        heading={t('profile.instruments')}
        facts={profile.instruments.map(played => [
          names.name(played.instrument),
          names.skill(played),
        ])}
      />
      {announcements}
      {ENTRY_TYPES.map(type => (
        <Facts
          key={type}
          heading={t(`entries.${type}.heading`)}
          facts={profile.entries
            .filter(entry => entry.type === type)
            .map(entry => [entry.title, yearsOf(entry)])}
        />
      ))}
    </>
  );
  if (!profile.restricted) return <AuthorPostList authorId={profile.id}>{details}</AuthorPostList>;
  return (
    <RefreshScrollView onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <ContentColumn>{details}</ContentColumn>
    </RefreshScrollView>
  );
}

function Facts({
  heading,
  facts,
}: {
  heading: string;
  facts: [title: string, detail: string][];
}): ReactNode {
  if (facts.length === 0) return null;
  return (
    <>
      <GroupHeading>{heading}</GroupHeading>
      {facts.map(([title, detail], index) => (
        <Fact key={index}>
          <Strong>{title}</Strong>
          {!!detail && <Body $tone="muted">{detail}</Body>}
        </Fact>
      ))}
      <Hairline />
    </>
  );
}
