import { mergeTrackList, recordPlayedTrack, replaceTrackIds } from '@/domain/rotation';

const LIST = { trackIds: ['A', 'B', 'C'], nextTrackIndex: 1, lastPlayed: null };
const getNextTrackId = (list) => list.trackIds[list.nextTrackIndex];

it.each([
  { edit: 'reordering', trackIds: ['C', 'A', 'B'], expectedTrackId: 'B' },
  { edit: 'removing an earlier track', trackIds: ['B', 'C'], expectedTrackId: 'B' },
  { edit: 'adding a track', trackIds: ['A', 'B', 'C', 'D'], expectedTrackId: 'B' },
  { edit: 'removing B', trackIds: ['A', 'C'], expectedTrackId: 'C' },
  { edit: 'removing B and its successor', trackIds: ['D', 'A'], expectedTrackId: 'A' },
  { edit: 'replacing every track', trackIds: ['D', 'E'], expectedTrackId: 'D' },
])('moves "Next" from B to $expectedTrackId after $edit', ({ trackIds, expectedTrackId }) => {
  expect(getNextTrackId(replaceTrackIds(LIST, trackIds))).toBe(expectedTrackId);
});

it('keeps the index when the default track plays in place of the list', () => {
  expect(recordPlayedTrack(LIST, 'monday', 'default').nextTrackIndex).toBe(1);
});

it('does not advance twice for one occurrence, even after a reorder', () => {
  const reorderedList = replaceTrackIds(recordPlayedTrack(LIST, 'monday', 'B'), ['B', 'A', 'C']);
  expect(getNextTrackId(recordPlayedTrack(reorderedList, 'monday', 'B'))).toBe('C');
});

it("keeps a draft's rotation when the stored list has not advanced", () => {
  const storedList = recordPlayedTrack(LIST, 'monday', 'A');
  const draftList = { ...storedList, nextTrackIndex: 2 };
  expect(mergeTrackList(draftList, storedList)).toEqual(draftList);
});

it.each([
  { occurrenceId: 'tuesday', trackId: 'A', expectedTrackId: 'B' },
  { occurrenceId: 'monday', trackId: 'B', expectedTrackId: 'C' },
])(
  'takes the stored rotation after $trackId played on $occurrenceId',
  ({ occurrenceId, trackId, expectedTrackId }) => {
    const draftList = { ...recordPlayedTrack(LIST, 'monday', 'A'), nextTrackIndex: 0 };
    const storedList = recordPlayedTrack(LIST, occurrenceId, trackId);
    expect(getNextTrackId(mergeTrackList(draftList, storedList))).toBe(expectedTrackId);
  },
);
