import { selectDefaultCandidates } from './substitution-defaults.ts';

const member = { userId: 'member', unavailableEventIds: ['concert'] };
const nearby = { userId: 'nearby', distanceKm: 12 };
const hidden = { userId: 'hidden', distanceKm: null };
const candidates = { members: [member], musicians: [nearby, hidden] };

test('selects no outsider while a member is available', () => {
  expect(selectDefaultCandidates(candidates, ['rehearsal'])).toEqual(['member']);
});

test('selects located musicians when the member has declined one of the events', () => {
  expect(selectDefaultCandidates(candidates, ['rehearsal', 'concert'])).toEqual(['nearby']);
});

test('skips candidates who were already asked', () => {
  const previousOffers = [{ userId: 'member', state: 'declined' }];
  expect(selectDefaultCandidates(candidates, ['rehearsal'], previousOffers)).toEqual(['nearby']);
});
