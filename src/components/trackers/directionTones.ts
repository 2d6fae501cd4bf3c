import type { Tone } from '../../constants/theme';
import type { Direction } from '../../domain/trackers/formatNumbers';

export const directionTones: Record<Direction, Tone> = { up: 'green', down: 'rose', flat: 'neutral' };
