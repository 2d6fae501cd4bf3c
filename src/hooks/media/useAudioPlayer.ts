import { useId, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { findSegmentPosition, type AudioSegment, type SegmentPosition } from '../../domain/media/playback';
import { useObservable } from '../core/useObservable';

/** The segment that is loaded, with the handlers of its output. */
export interface SegmentPlayback {
  mediaId: string;
  nextMediaId: string | null;
  rate: number;
  /** A new object for each seek. */
  seekTarget: SegmentPosition;
  onLoad(durationSec: number): void;
  onProgress(offsetSec: number): void;
  onEnd(): void;
}

export interface AudioPlayerController {
  positionSec: number;
  /** Zero until it is known. */
  durationSec: number;
  isPlaying: boolean;
  /** Null until the first `play` or `seekTo`, so that nothing is downloaded before then. */
  playback: SegmentPlayback | null;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  cycleRate(): void;
}

const PLAYBACK_RATES = [1, 1.25, 1.5, 2];

/** Starting one player pauses the other. */
const activePlayer = createStore<{ playerId: string | null }>(() => ({ playerId: null }));

/** Plays `segments` as one recording through `AudioPlayer`. A single file of unknown length has a `durationSec` of 0. */
export function useAudioPlayer(segments: readonly AudioSegment[]): AudioPlayerController {
  const playerId = useId();
  const isPlaying = useObservable(activePlayer, state => state.playerId === playerId);
  const [seekTarget, setSeekTarget] = useState<SegmentPosition | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [rate, setRate] = useState(1);
  const [loadedDurationSec, setLoadedDurationSec] = useState(0);

  const lastSegment = segments.at(-1);
  const durationSec = lastSegment ? lastSegment.startSec + (lastSegment.durationSec || loadedDurationSec) : 0;
  const segment = seekTarget && segments[seekTarget.segmentIndex];
  const nextSegment = seekTarget && segments[seekTarget.segmentIndex + 1];

  function seekTo(requestedSec: number): void {
    const targetSec = Math.max(0, Math.min(requestedSec, durationSec || Infinity));
    setPositionSec(targetSec);
    setSeekTarget(findSegmentPosition(segments, targetSec));
  }

  function play(): void {
    setSeekTarget(target => target ?? findSegmentPosition(segments, 0));
    activePlayer.setState({ playerId });
  }

  function pause(): void {
    if (activePlayer.getState().playerId === playerId) activePlayer.setState({ playerId: null });
  }

  function cycleRate(): void {
    setRate(PLAYBACK_RATES.find(candidate => candidate > rate) ?? 1);
  }

  function advanceSegment(): void {
    if (!nextSegment) pause();
    seekTo(nextSegment?.startSec ?? 0);
  }

  const playback: SegmentPlayback | null = segment
    ? {
        mediaId: segment.mediaId,
        nextMediaId: nextSegment?.mediaId ?? null,
        rate,
        seekTarget,
        onLoad: setLoadedDurationSec,
        onProgress: offsetSec => setPositionSec(segment.startSec + offsetSec),
        onEnd: advanceSegment,
      }
    : null;

  return { positionSec, durationSec, isPlaying, playback, play, pause, seekTo, cycleRate };
}
