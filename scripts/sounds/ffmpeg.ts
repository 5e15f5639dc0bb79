import { spawnSync } from 'node:child_process';

import { SAMPLE_RATE_HZ, type StereoSignal } from './signal';

const PCM_INPUT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '2', '-i', 'pipe:0'];
const VORBIS_QUALITY = 4;

interface Levels {
  loudnessLufs: number;
  truePeakDbtp: number;
}

/** Runs ffmpeg with `input` on its standard input, and returns its log. */
function runFfmpeg(args: string[], input?: Float32Array): string {
  const { error, status, stderr } = spawnSync('ffmpeg', ['-hide_banner', '-nostats', ...args], {
    input,
  });
  if (error) throw error;
  if (status !== 0) throw new Error(`ffmpeg exited with status=${status}: ${stderr}`);
  return stderr.toString();
}

function interleaveChannels({ left, right }: StereoSignal): Float32Array {
  return new Float32Array(2 * left.length).map(
    (_, index) => (index % 2 === 0 ? left : right)[Math.floor(index / 2)]!,
  );
}

function parseMeasurement(log: string, label: string): number {
  const value = new RegExp(`^ +${label}: +(-?[\\d.]+)`, 'm').exec(log)?.[1];
  if (!value) throw new Error(`The ebur128 summary has no value for label="${label}": ${log}`);
  return Number(value);
}

/** Returns the EBU R 128 integrated loudness of `signal`. */
export function measureLoudnessLufs(signal: StereoSignal): number {
  const args = [...PCM_INPUT, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'];
  return parseMeasurement(runFfmpeg(args, interleaveChannels(signal)), 'I');
}

/** Decodes the file at `filePath` and returns its EBU R 128 levels. */
export function measureFileLevels(filePath: string): Levels {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const log = runFfmpeg(['-i', filePath, '-af', filter, '-f', 'null', '-']);
  return { loudnessLufs: parseMeasurement(log, 'I'), truePeakDbtp: parseMeasurement(log, 'Peak') };
}

/** The `bitexact` flags fix the Ogg serial number, which is otherwise random. */
export function encodeVorbis(signal: StereoSignal, filePath: string): void {
  const codecArgs = ['-c:a', 'libvorbis', '-q:a', String(VORBIS_QUALITY)];
  const bitexactArgs = ['-fflags', '+bitexact', '-flags:a', '+bitexact'];
  const args = [...PCM_INPUT, ...codecArgs, ...bitexactArgs, '-y', filePath];
  runFfmpeg(args, interleaveChannels(signal));
}
