import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { TextRequest, TextResult } from '../../../src/agent/AiClient';
import { createOnDeviceClient } from '../../../src/agent/createOnDeviceClient';
import type { AiPlatform, OnDeviceModel, PowerMonitor } from '../../../src/platform/aiPlatform';
import { generateAnswer, splitIntoChunks } from '../../ai/answers/generateAnswer';
import { addDeviceSwitch } from '../deviceControls';
import { FrameHtmlSnippet } from './FrameHtmlSnippet';
import { previewSpeechRecognizer } from './previewSpeechRecognizer';

const CHUNK_DELAY_MS = 15;
const SLOW_CHUNK_DELAY_MS = 3000;

function createPreviewPower(): PowerMonitor {
  const charging = addDeviceSwitch('Charging', false);
  const power = createStore(() => ({ isPluggedIn: charging.getState() }));
  charging.subscribe(isPluggedIn => power.setState({ isPluggedIn }));
  return { ...power, async refresh() {} };
}

function createPreviewModel(): OnDeviceModel {
  const hasSystemModel = addDeviceSwitch('System AI model', true);
  const isSlow = addDeviceSwitch('Slow AI', false);

  async function generateText({ messages, signal, onText }: TextRequest): Promise<TextResult> {
    let text = '';
    for (const chunk of splitIntoChunks(generateAnswer(messages))) {
      text += chunk;
      onText?.(text);
      await delay(isSlow.getState() ? SLOW_CHUNK_DELAY_MS : CHUNK_DELAY_MS, { signal });
    }
    return { text, finishReason: 'stop' };
  }

  return {
    getSupport: () => ({ hasSystemModel: hasSystemModel.getState(), canRunModelFiles: true }),
    createClient: () => createOnDeviceClient(generateText, previewSpeechRecognizer),
  };
}

/** An end-to-end test stores the address of its own stub. Without any address, requests stay on the preview's origin. */
function getStubUrl(): string {
  const configuredUrl = document.querySelector<HTMLMetaElement>('meta[name="ai-stub-url"]')?.content;
  return localStorage.getItem('aiStubUrl') ?? configuredUrl ?? location.origin;
}

export function createPreviewAiPlatform(): AiPlatform {
  return {
    power: createPreviewPower(),
    onDeviceModel: createPreviewModel(),
    speechRecognizer: previewSpeechRecognizer,
    getProviderUrl: providerId => `${getStubUrl()}/${providerId}/v1`,
    HtmlSnippet: FrameHtmlSnippet,
  };
}
