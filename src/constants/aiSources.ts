import type { AiSourceId } from '../domain/ai/aiSettings';
import type { IconName } from './icons';
import type { Tone } from './theme';

export const aiSources: Record<AiSourceId, { description: string; icon: IconName; tone: Tone }> = {
  onDevice: { description: 'Private, free and offline.', icon: 'cellphone', tone: 'green' },
  openai: { description: 'GPT models, with your own key.', icon: 'hexagon-multiple-outline', tone: 'teal' },
  anthropic: { description: 'Claude models, with your own key.', icon: 'asterisk', tone: 'amber' },
  gemini: { description: 'Google’s models, with your own key.', icon: 'star-four-points-outline', tone: 'blue' },
  custom: { description: 'Any OpenAI-compatible server.', icon: 'server-outline', tone: 'violet' },
};
