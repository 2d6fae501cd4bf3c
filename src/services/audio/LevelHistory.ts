import { createStore } from 'zustand/vanilla';
import { resampleWaveform } from '../../domain/media/playback';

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

  /** Returns the outline of the whole recording as whole percentages. */
  getWaveform(): number[] {
    return resampleWaveform(this.levels, WAVEFORM_BAR_COUNT).map(level => Math.round(level * 100));
  }
}
