import { setTrackMissing } from '@/domain/media-usage';
import { computeOutputState } from '@/domain/output-state';
import type { Track } from '@/domain/track';

import type { AlarmEngine } from './alarm-engine';
import { attemptAction } from './attempt';
import type { AudioPlayer, Ports } from './ports';
import type { SnapshotStore } from './snapshot-store';

/** Relative to the phone's own alarm volume, which a preview does not raise. */
const PREVIEW_VOLUME = 60;

/** Plays one track at a time in the editor. */
export interface TrackPreview {
  /** Loops `track` until `stop`, another preview, an error or an alarm ends it with `onEnded`. */
  start(track: Track, onEnded: () => void): void;
  stop(): void;
}

export function createTrackPreview(
  { audio, clock, system }: Ports,
  engine: AlarmEngine,
  snapshots: SnapshotStore,
): TrackPreview {
  let preview: { player: AudioPlayer; onEnded: () => void } | null = null;

  function stop(): void {
    const stoppedPreview = preview;
    preview = null;
    stoppedPreview?.player.release();
    stoppedPreview?.onEnded();
  }

  function updateMissingFlag(track: Track, missing: boolean): void {
    if (track.missing === missing) return;
    void attemptAction(system, 'flag previewed track', () =>
      engine.applyTransition((state) => setTrackMissing(state, track.id, missing)),
    );
  }

  function start(track: Track, onEnded: () => void): void {
    stop();
    const player = audio.createPlayer(track.uri, {
      onLoaded: () => {
        player.setVolume(PREVIEW_VOLUME);
        player.play();
        updateMissingFlag(track, false);
      },
      onError: () => {
        stop();
        updateMissingFlag(track, true);
      },
    });
    preview = { player, onEnded };
  }

  snapshots.subscribe(({ state, wakeUpView }) => {
    if (preview && (wakeUpView || computeOutputState(state, clock.getNowMs()).sound)) stop();
  });

  return { start, stop };
}
