import path from 'node:path';

import { BUILT_IN_TRACKS, type BuiltInTrackId } from '@/constants/built-in-tracks';

import { encodeVorbis, measureFileLevels, measureLoudnessLufs } from './ffmpeg';
import { amplifyAndLimit } from './limiter';
import { renderScore, type Score } from './score';
import { DAYBREAK } from './scores/daybreak';
import { FIRST_LIGHT } from './scores/first-light';
import { OPEN_MEADOW } from './scores/open-meadow';
import { STILL_WATER } from './scores/still-water';
import type { StereoSignal } from './signal';
import { applyEnvelope } from './synthesis';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/audio');
const TARGET_LOUDNESS_LUFS = -11;
const LOUDNESS_TOLERANCE_LU = 0.5;
const MAX_TRUE_PEAK_DBTP = -1;
const GAIN_CORRECTION_COUNT = 4;
const BOUNDARY_FADE_SEC = 0.004;

const SCORES: Record<BuiltInTrackId, Score> = {
  'builtin:first-light': FIRST_LIGHT,
  'builtin:still-water': STILL_WATER,
  'builtin:open-meadow': OPEN_MEADOW,
  'builtin:daybreak': DAYBREAK,
};

/** Limiting lowers the loudness, so the gain is corrected iteratively. */
function normalizeLoudness(loop: StereoSignal): StereoSignal {
  let gainDb = 0;
  let normalized = loop;
  for (let iteration = 0; iteration < GAIN_CORRECTION_COUNT; iteration++) {
    gainDb += TARGET_LOUDNESS_LUFS - measureLoudnessLufs(normalized);
    normalized = amplifyAndLimit(loop, gainDb);
  }
  return normalized;
}

/**
 * Starts and ends `loop` at zero. A nonzero boundary clicks when playback starts, and on every
 * repeat if the decoder outputs the padding of the last Vorbis packet.
 */
function fadeBoundary(loop: StereoSignal, durationSec: number): StereoSignal {
  const envelope = {
    attackSec: BOUNDARY_FADE_SEC,
    holdSec: durationSec - BOUNDARY_FADE_SEC,
    releaseSec: BOUNDARY_FADE_SEC,
  };
  return { left: applyEnvelope(loop.left, envelope), right: applyEnvelope(loop.right, envelope) };
}

for (const { id, durationSec } of BUILT_IN_TRACKS) {
  const fileName = `${id.replace('builtin:', '')}.ogg`;
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  const loop = normalizeLoudness(renderScore(SCORES[id], durationSec));
  encodeVorbis(fadeBoundary(loop, durationSec), filePath);

  const { loudnessLufs, truePeakDbtp } = measureFileLevels(filePath);
  const summary = `${fileName}: ${loudnessLufs} LUFS, ${truePeakDbtp} dBTP`;
  const loudnessErrorLu = Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS);
  if (loudnessErrorLu > LOUDNESS_TOLERANCE_LU || truePeakDbtp >= MAX_TRUE_PEAK_DBTP) {
    throw new Error(
      `${summary}; expected ${TARGET_LOUDNESS_LUFS} ± ${LOUDNESS_TOLERANCE_LU} LUFS, ` +
        `below ${MAX_TRUE_PEAK_DBTP} dBTP`,
    );
  }
  console.log(summary);
}
