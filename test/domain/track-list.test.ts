import { findNextPlayableTrack, moveTrackId, resolveTracks } from '@/domain/track-list';

it('resolves an id whose record is lost to a missing track', () => {
  expect(resolveTracks(['builtin:daybreak', 'lost'], [])).toMatchObject([
    { title: 'Daybreak', missing: false },
    { id: 'lost', title: 'Unknown track', missing: true },
  ]);
});

it.each([
  { missingIds: [], expectedId: 'B' },
  { missingIds: ['B'], expectedId: 'C' },
  { missingIds: ['B', 'C'], expectedId: 'A' },
  { missingIds: ['A', 'B', 'C'], expectedId: undefined },
])('plays $expectedId instead of B when $missingIds are missing', ({ missingIds, expectedId }) => {
  const tracks = ['A', 'B', 'C'].map((id) => ({ id, missing: missingIds.includes(id) }));
  expect(findNextPlayableTrack(tracks, 1)?.id).toBe(expectedId);
});

it.each([
  ['B', -1, 'BAC'],
  ['B', 1, 'ACB'],
  ['A', -1, 'ABC'],
  ['C', 1, 'ABC'],
])('moves %s by %i to give %s', (trackId, offset, expectedOrder) => {
  expect(moveTrackId(['A', 'B', 'C'], trackId, offset).join('')).toBe(expectedOrder);
});
