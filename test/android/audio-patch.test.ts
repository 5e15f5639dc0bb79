import { readProjectFile } from './project-files';

const SOURCE_DIRECTORY = 'node_modules/expo-audio/android/src/main/java/expo/modules/audio';

it.each([
  ['plays on the alarm stream', 'AudioPlayer.kt', '.setUsage(C.USAGE_ALARM)'],
  ['reports a file without playable audio', 'AudioPlayer.kt', 'isTypeSelected(C.TRACK_TYPE_AUDIO)'],
  ['rejects media controllers', 'AudioUtils.kt', 'MediaSession.ConnectionResult.reject()'],
  ['leaves a call’s audio mode alone', 'AudioModule.kt', 'mode.shouldRouteThroughEarpiece?.let'],
])('the installed expo-audio %s', (_description, fileName, expectedSource) => {
  expect(readProjectFile(`${SOURCE_DIRECTORY}/${fileName}`)).toContain(expectedSource);
});
