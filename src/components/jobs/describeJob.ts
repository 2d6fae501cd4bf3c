import { jobTypes } from '../../constants/jobTypes';
import type { Job } from '../../domain/records/recordTypes';

type JobAppearance = (typeof jobTypes)[Job['type']];

/** Returns the icon, tone and one-line status of `job`. */
export function describeJob({ type, status, stepLabel }: Job): JobAppearance {
  const appearance = jobTypes[type];
  switch (status) {
    case 'queued':
      return { ...appearance, label: 'Waiting to start' };
    case 'waiting':
      return { icon: 'weather-night', tone: 'violet', label: 'Waiting to run overnight' };
    case 'running':
      return { ...appearance, label: stepLabel ?? 'Starting' };
    case 'done':
      return { ...appearance, label: `${appearance.label} finished` };
    case 'failed':
      return { icon: 'alert-circle-outline', tone: 'rose', label: `${appearance.label} failed` };
    case 'cancelled':
      return { icon: 'stop-circle-outline', tone: 'neutral', label: `${appearance.label} cancelled` };
  }
}
