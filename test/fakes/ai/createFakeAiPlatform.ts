import { createElement } from 'react';
import { createStore } from 'zustand/vanilla';
import type { HostedProviderId } from '../../../src/domain/ai/aiSettings';
import type { AiPlatform, HtmlSnippetProps } from '../../../src/platform/aiPlatform';
import type { LocalFile } from '../../../src/platform/files';
import { FakeAiClient } from './FakeAiClient';

/** The device starts on battery. Its on-device model is `aiClient`. */
export function createFakeAiPlatform() {
  const aiClient = new FakeAiClient();
  const onDeviceSupport = { hasSystemModel: true, canRunModelFiles: true };

  const platform = {
    power: { ...createStore(() => ({ isPluggedIn: false as boolean })), async refresh() {} },
    onDeviceModel: { getSupport: () => onDeviceSupport, createClient: (_modelPath: string | null) => aiClient },
    speechRecognizer: {
      isAvailable: () => aiClient.capabilities.transcription,
      transcribeAudio: (file: LocalFile) => aiClient.transcribeAudio(file),
    },
    getProviderUrl(providerId: HostedProviderId): string {
      throw new Error(`The test has not set a stub address for providerId ${providerId}`);
    },
    HtmlSnippet: (props: HtmlSnippetProps) => createElement('HtmlSnippet', props),
  } satisfies AiPlatform;

  return { ...platform, aiClient, onDeviceSupport };
}
