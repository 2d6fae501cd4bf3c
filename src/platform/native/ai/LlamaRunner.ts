import { Mutex } from 'async-mutex';
import { debounce } from 'es-toolkit';
import { initLlama, type LlamaContext } from 'llama.rn';
import type { TextRequest, TextResult } from '../../../agent/AiClient';
import { AiError } from '../../../agent/AiError';
import { ON_DEVICE_CONTEXT_TOKENS, ON_DEVICE_OUTPUT_TOKENS } from '../../../agent/createOnDeviceClient';
import { throwIfAborted } from '../../../domain/async/abortSignals';

const IDLE_RELEASE_DELAY_MS = 60_000;

/** Runs a GGUF model file, one completion at a time. An idle model is released, because it holds gigabytes of memory. */
export class LlamaRunner {
  private readonly mutex = new Mutex();
  private loadedModel: { path: string; context: LlamaContext } | null = null;

  private readonly scheduleRelease = debounce(() => {
    this.mutex
      .runExclusive(() => this.releaseModel())
      .catch((error: unknown) => console.error('Release the idle model file', error));
  }, IDLE_RELEASE_DELAY_MS);

  async generateText(modelPath: string, request: TextRequest): Promise<TextResult> {
    try {
      return await this.mutex.runExclusive(async () => this.runCompletion(await this.loadModel(modelPath), request));
    } catch (error) {
      throwIfAborted(request.signal);
      throw new AiError('model_unavailable', error instanceof Error ? error.message : '');
    } finally {
      this.scheduleRelease();
    }
  }

  private async runCompletion(context: LlamaContext, request: TextRequest): Promise<TextResult> {
    const { messages, jsonSchema, signal, onText } = request;
    throwIfAborted(signal);
    let streamedText = '';
    const result = await context.completion(
      {
        messages,
        n_predict: ON_DEVICE_OUTPUT_TOKENS,
        enable_thinking: false,
        response_format: jsonSchema && { type: 'json_schema', json_schema: { schema: jsonSchema } },
      },
      ({ token }) => {
        streamedText += token;
        if (signal?.aborted) void context.stopCompletion();
        else onText?.(streamedText);
      },
    );
    throwIfAborted(signal);
    return { text: result.text, finishReason: result.stopped_limit || result.context_full ? 'length' : 'stop' };
  }

  private async loadModel(path: string): Promise<LlamaContext> {
    if (this.loadedModel?.path === path) return this.loadedModel.context;
    await this.releaseModel();
    // With `ctx_shift`, llama.cpp would silently drop the start of a long prompt.
    const context = await initLlama({ model: path, n_ctx: ON_DEVICE_CONTEXT_TOKENS, ctx_shift: false });
    this.loadedModel = { path, context };
    return context;
  }

  private async releaseModel(): Promise<void> {
    const context = this.loadedModel?.context;
    this.loadedModel = null;
    await context?.release();
  }
}
