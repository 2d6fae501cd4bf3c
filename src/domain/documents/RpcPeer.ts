/** Methods that each take at most one parameter. Parameters and results must survive JSON. */
export type RpcMethods = Record<string, (parameters: never) => unknown>;

type RpcMessage =
  | { type: 'ping' }
  | { type: 'pong' }
  | { type: 'request'; id: number; method: string; parameters: never }
  | { type: 'result'; id: number; result: never }
  | { type: 'error'; id: number; message: string };

/** One end of a channel of remote procedure calls over text messages. Both ends ship in the same build. */
export class RpcPeer<Remote extends RpcMethods> {
  private readonly pendingCalls = new Map<number, { resolve(result: never): void; reject(error: Error): void }>();
  private lastCallId = 0;

  constructor(
    private readonly sendMessage: (json: string) => void,
    private readonly localMethods: RpcMethods,
  ) {}

  call<Name extends keyof Remote>(
    method: Name,
    ...[parameters]: Parameters<Remote[Name]>
  ): Promise<Awaited<ReturnType<Remote[Name]>>> {
    this.lastCallId += 1;
    const id = this.lastCallId;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
      this.sendMessage(JSON.stringify({ type: 'request', id, method, parameters }));
    });
  }

  /** Makes the other end send a message at once, which shows that it is running. */
  sendPing(): void {
    this.sendMessage(JSON.stringify({ type: 'ping' }));
  }

  receiveMessage(json: string): void {
    const message: RpcMessage = JSON.parse(json);
    if (message.type === 'pong') return;
    if (message.type === 'ping') return this.sendMessage(JSON.stringify({ type: 'pong' }));
    if (message.type === 'request') return void this.answerRequest(message.id, message.method, message.parameters);

    const pendingCall = this.pendingCalls.get(message.id);
    this.pendingCalls.delete(message.id);
    if (message.type === 'result') pendingCall?.resolve(message.result);
    else pendingCall?.reject(new Error(message.message));
  }

  rejectPendingCalls(error: Error): void {
    for (const { reject } of this.pendingCalls.values()) reject(error);
    this.pendingCalls.clear();
  }

  private async answerRequest(id: number, method: string, parameters: never): Promise<void> {
    try {
      const localMethod = this.localMethods[method];
      if (!localMethod) throw new Error('The method is not implemented');
      this.sendMessage(JSON.stringify({ type: 'result', id, result: await localMethod(parameters) }));
    } catch (error) {
      this.sendMessage(
        JSON.stringify({ type: 'error', id, message: `Remote method ${method} failed: ${String(error)}` }),
      );
    }
  }
}
