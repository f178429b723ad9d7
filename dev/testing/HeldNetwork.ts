interface Message {
  deliver(): Promise<void>;
  drop(): void;
}

/** Holds each request, and then its response, until a test delivers or drops it. */
export class HeldNetwork {
  private readonly messages: Message[] = [];

  constructor(private readonly sendRequest: typeof fetch) {}

  fetch: typeof fetch = (url, init) =>
    new Promise((resolve, reject) => {
      const drop = (): void => reject(new TypeError('Network request failed'));
      init?.signal?.addEventListener('abort', drop);
      this.messages.push({
        drop,
        // An aborted request can still reach the server.
        deliver: async () => {
          const response = await this.sendRequest(url, {...init, signal: null});
          this.messages.push({drop, deliver: async () => resolve(response)});
        },
      });
    });

  /** `index` counts from the oldest held message, and wraps around. */
  async deliverMessage(index = 0): Promise<void> {
    await this.takeMessage(index)?.deliver();
  }

  dropMessage(index = 0): void {
    this.takeMessage(index)?.drop();
  }

  async deliverAllMessages(): Promise<void> {
    while (this.messages.length > 0) {
      await this.deliverMessage();
    }
  }

  private takeMessage(index: number): Message | undefined {
    return this.messages.splice(index % this.messages.length, 1)[0];
  }
}
