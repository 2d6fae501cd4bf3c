import type { WritingPlatform } from '../../writingPlatform';
import { systemOvernightTask } from './systemOvernightTask';

export function createWritingPlatform(): WritingPlatform {
  return { overnightTask: systemOvernightTask };
}
