import type { Section } from '@ripieno/contract/ensembles/schemas';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { blockColour } from '../../theme/block-colours.ts';
import { Detail, Inline } from '../../theme/primitives.ts';
import type { Drawn } from './use-drawing.ts';

export const SectionDot = styled.View<{ $section?: Section }>`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ theme, $section }) => ($section ? blockColour(theme, $section.order) : theme.muted)};
`;

const Entries = styled(Inline)`
  row-gap: 4px;
  padding-top: 8px;
`;

/** The colours of the sections that have a block or a seated player. */
export function Legend({
  lineUp,
  arrangement: { seats },
  players,
}: Omit<Drawn, 'showing'>): ReactNode {
  const used = new Set(seats.flatMap(seat => [seat.sectionId, seat.membershipId]));
  for (const player of players) if (used.has(player.id)) used.add(player.roleId);
  return (
    <Entries $wrap $gap={12}>
      {lineUp.sections
        .filter(({ id, roles }) => used.has(id) || roles.some(role => used.has(role.id)))
        .map(section => (
          <Inline key={section.id} $gap={4}>
            <SectionDot $section={section} />
            <Detail>{section.name}</Detail>
          </Inline>
        ))}
    </Entries>
  );
}
