import { Platform } from 'react-native';
import { supported64BitAbisSync } from 'react-native-device-info';
import { createOnDeviceClient } from '../../../agent/createOnDeviceClient';
import type { HostedProviderId } from '../../../domain/ai/aiSettings';
import type { AiPlatform } from '../../aiPlatform';
import { systemFileStore } from '../media/systemFileStore';
import { createPowerMonitor } from './createPowerMonitor';
import { createSpeechRecognizer } from './createSpeechRecognizer';
import { LlamaRunner } from './LlamaRunner';
import { generateWithSystemModel, isSystemModelAvailable } from './systemModel';
import { WebViewHtmlSnippet } from './WebViewHtmlSnippet';

const providerUrls: Record<HostedProviderId, string> = {
  openai: 'https://api.openai.com/v1',
  anthropic: 'https://api.anthropic.com/v1',
  gemini: 'https://generativelanguage.googleapis.com/v1',
};

export function createAiPlatform(): AiPlatform {
  const speechRecognizer = createSpeechRecognizer(systemFileStore);
  const llamaRunner = new LlamaRunner();
  return {
    power: createPowerMonitor(),
    speechRecognizer,
    onDeviceModel: {
      getSupport: () => ({
        hasSystemModel: isSystemModelAvailable(),
        // llama.rn ships only 64-bit Android libraries.
        canRunModelFiles: Platform.OS === 'ios' || supported64BitAbisSync().length > 0,
      }),
      createClient: modelPath =>
        createOnDeviceClient(
          modelPath === null ? generateWithSystemModel : request => llamaRunner.generateText(modelPath, request),
          speechRecognizer,
        ),
    },
    getProviderUrl: providerId => providerUrls[providerId],
    HtmlSnippet: WebViewHtmlSnippet,
  };
}
