/**
 * Carries JSON messages over a string bridge in frames of about 1 MB, each acknowledged before the next is sent, so
 * that neither side is flooded. The items of `payload.chunks` travel as frames of their own and are never parsed.
 */
const MAX_FRAME_LENGTH = 1 << 20;

/** The first character of a frame. */
const FRAME = { chunk: 'c', jsonPart: 'p', jsonEnd: 'e', discard: 'x', acknowledgement: 'a' } as const;

interface Message {
  readonly type: string;
  readonly payload?: unknown;
}

interface Transfer {
  readonly frames: Iterator<string>;
  readonly signal?: AbortSignal;
}

function hasChunks(payload: unknown): payload is { chunks: readonly string[] } {
  return typeof payload === 'object' && payload !== null && 'chunks' in payload && Array.isArray(payload.chunks);
}

function* splitIntoFrames(message: Message): Generator<string> {
  const { payload } = message;
  if (hasChunks(payload)) for (const chunk of payload.chunks) yield FRAME.chunk + chunk;
  const json = JSON.stringify(hasChunks(payload) ? { ...message, payload: { ...payload, chunks: [] } } : message);
  let start = 0;
  while (json.length - start > MAX_FRAME_LENGTH) {
    // The native bridge converts each frame to UTF-8, which would destroy half of a surrogate pair.
    const endsInsidePair = (json.charCodeAt(start + MAX_FRAME_LENGTH) & 0xfc00) === 0xdc00;
    const end = start + MAX_FRAME_LENGTH - Number(endsInsidePair);
    yield FRAME.jsonPart + json.slice(start, end);
    start = end;
  }
  yield FRAME.jsonEnd + json.slice(start);
}

export class ChunkedChannel<Outgoing extends Message, Incoming extends Message> {
  private readonly postFrame: (frame: string) => void;
  private readonly onMessage: (message: Incoming) => void;
  private readonly transfers: Transfer[] = [];
  private receivedChunks: string[] = [];
  private receivedJsonParts: string[] = [];

  constructor(postFrame: (frame: string) => void, onMessage: (message: Incoming) => void) {
    this.postFrame = postFrame;
    this.onMessage = onMessage;
  }

  isIdle(): boolean {
    return this.transfers.length === 0;
  }

  /** Aborting `signal` abandons whatever part of the message has not been sent. */
  send(message: Outgoing, signal?: AbortSignal): void {
    this.transfers.push({ frames: splitIntoFrames(message), signal });
    if (this.transfers.length === 1) this.postNextFrame();
  }

  receiveFrame(frame: string): void {
    const type = frame[0];
    if (type === FRAME.acknowledgement) return this.postNextFrame();
    this.postFrame(FRAME.acknowledgement);
    if (type === FRAME.discard) return this.clearReceivedFrames();
    (type === FRAME.chunk ? this.receivedChunks : this.receivedJsonParts).push(frame.slice(1));
    if (type !== FRAME.jsonEnd) return;

    const message: Incoming = JSON.parse(this.receivedJsonParts.join(''));
    if (hasChunks(message.payload)) message.payload.chunks = this.receivedChunks;
    this.clearReceivedFrames();
    this.onMessage(message);
  }

  private clearReceivedFrames(): void {
    this.receivedChunks = [];
    this.receivedJsonParts = [];
  }

  private postNextFrame(): void {
    while (this.transfers.length > 0) {
      const { frames, signal } = this.transfers[0];
      if (signal?.aborted) {
        this.transfers[0] = { frames: [FRAME.discard].values() };
        continue;
      }
      const next = frames.next();
      if (!next.done) return this.postFrame(next.value);
      this.transfers.shift();
    }
  }
}
