import { aiStubPort } from '../../ports';
import { startAiStub, STUB_API_KEY } from './startAiStub';

const EVENT_DELAY_MS = 80;

void startAiStub({ port: aiStubPort, eventDelayMs: EVENT_DELAY_MS }).then(({ url }) => {
  console.log(`AI stub: ${url}/custom (API key: ${STUB_API_KEY})`);
});
