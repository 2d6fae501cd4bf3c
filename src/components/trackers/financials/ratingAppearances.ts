import type { Tone } from '../../../constants/theme';
import type { RatingValue } from '../../../domain/trackers/marketTypes';

export const ratingAppearances: Record<RatingValue, { label: string; tone: Tone }> = {
  strong_buy: { label: 'Strong buy', tone: 'green' },
  buy: { label: 'Buy', tone: 'green' },
  hold: { label: 'Hold', tone: 'neutral' },
  sell: { label: 'Sell', tone: 'rose' },
  strong_sell: { label: 'Strong sell', tone: 'rose' },
};
