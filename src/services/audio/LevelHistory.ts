import { chunk, meanBy } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

export const RECENT_LEVEL_COUNT = 40;
const WAVEFORM_BAR_COUNT = 120;

/** The duration and loudness of the recording in progress. `state` changes about ten times a second. */
export class LevelHistory {
  readonly state = createStore(() => ({ durationSec: 0, recentLevels: [] as number[] }));
  private levels: number[] = [];

  addLevel(durationSec: number, level: number): void {
    this.levels.push(level);
    this.state.setState({ durationSec, recentLevels: this.levels.slice(-RECENT_LEVEL_COUNT) });
  }

  clearLevels(): void {
    this.levels = [];
    this.state.setState(this.state.getInitialState());
  }

  /** Returns percentages over the whole recording. They are means, because the peaks of speech are nearly constant. */
  getWaveform(): number[] {
    const levelsPerBar = Math.max(1, Math.ceil(this.levels.length / WAVEFORM_BAR_COUNT));
    return chunk(this.levels, levelsPerBar).map(levels => Math.round(100 * meanBy(levels, level => level ** 2)));
  }
}
