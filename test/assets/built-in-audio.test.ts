import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUILT_IN_TRACKS, GENTLE_TRACK_IDS } from '@/constants/built-in-tracks';

const AUDIO_DIRECTORY = path.join(__dirname, '../../assets/audio');
const MAX_TOTAL_SIZE_BYTES = 2_000_000;

const VORBIS_IDENTIFICATION_HEADER = '\x01vorbis';
const SAMPLE_RATE_OFFSET = 12;
/** The capture pattern, version 0 and the end-of-stream flag. */
const LAST_PAGE_HEADER = 'OggS\x00\x04';
const GRANULE_POSITION_OFFSET = 6;

function getFileName(trackId: string): string {
  return `${trackId.replace('builtin:', '')}.ogg`;
}

/** The granule position of the last page of an Ogg Vorbis stream is its sample count. */
function readDurationSec(trackId: string): number {
  const bytes = readFileSync(path.join(AUDIO_DIRECTORY, getFileName(trackId)));
  const headerIndex = bytes.indexOf(VORBIS_IDENTIFICATION_HEADER);
  const lastPageIndex = bytes.lastIndexOf(LAST_PAGE_HEADER);
  const sampleRateHz = bytes.readUInt32LE(headerIndex + SAMPLE_RATE_OFFSET);
  const sampleCount = bytes.readBigInt64LE(lastPageIndex + GRANULE_POSITION_OFFSET);
  return Number(sampleCount) / sampleRateHz;
}

describe('built-in audio', () => {
  it('has exactly one file per built-in track', () => {
    const expectedFileNames = BUILT_IN_TRACKS.map(({ id }) => getFileName(id));

    expect(readdirSync(AUDIO_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
  });

  it('is smaller than 2 MB in total', () => {
    const totalSizeBytes = readdirSync(AUDIO_DIRECTORY)
      .map((fileName) => statSync(path.join(AUDIO_DIRECTORY, fileName)).size)
      .reduce((sum, sizeBytes) => sum + sizeBytes, 0);

    expect(totalSizeBytes).toBeLessThan(MAX_TOTAL_SIZE_BYTES);
  });

  it.each(BUILT_IN_TRACKS)('encodes $id with its declared durationSec', ({ id, durationSec }) => {
    expect(readDurationSec(id)).toBe(durationSec);
  });

  it.each(GENTLE_TRACK_IDS)('encodes %s with a duration of at least 30 s', (trackId) => {
    expect(readDurationSec(trackId)).toBeGreaterThanOrEqual(30);
  });
});
