import { ChunkedChannel } from './chunked-channel';

/** Two channels joined by a bridge that, like the native one, carries UTF-8. */
function connectChannels() {
  const deliveries = [];
  const frames = [];
  const received = [];
  const createPoster = (getTarget) => (frame) => {
    frames.push(frame);
    deliveries.push(() => getTarget().receiveFrame(Buffer.from(frame).toString()));
  };
  const sender = new ChunkedChannel(
    createPoster(() => receiver),
    () => undefined,
  );
  const receiver = new ChunkedChannel(
    createPoster(() => sender),
    (message) => received.push(message),
  );
  const deliverAll = () => {
    while (deliveries.length > 0) deliveries.shift()();
  };
  return { sender, frames, received, deliverAll };
}

test('delivers messages in order, with their chunks', () => {
  const { sender, received, deliverAll } = connectChannels();
  const messages = [{ type: 'run', payload: { name: '</script>"\n', chunks: ['a', '', 'c'] } }, { type: 'cancel' }];
  messages.forEach((message) => sender.send(message));
  deliverAll();
  expect(received).toEqual(messages);
});

test.each(['', 'x'])('a message of several frames keeps its surrogate pairs after the prefix "%s"', (prefix) => {
  const { sender, received, deliverAll } = connectChannels();
  const payload = prefix + '💎'.repeat(1_200_000);
  sender.send({ type: 'run', payload });
  deliverAll();
  expect(received[0].payload === payload).toBe(true);
});

test('sends no second frame before the first is acknowledged', () => {
  const { sender, frames } = connectChannels();
  sender.send({ type: 'run', payload: { chunks: ['a', 'b'] } });
  expect(frames).toHaveLength(1);
});

test('an aborted message leaves no chunk in the next one', () => {
  const { sender, received, deliverAll } = connectChannels();
  const controller = new AbortController();
  sender.send({ type: 'run', payload: { chunks: ['stale', 'stale'] } }, controller.signal);
  controller.abort();
  sender.send({ type: 'run', payload: { chunks: ['fresh'] } });
  deliverAll();
  expect(received).toEqual([{ type: 'run', payload: { chunks: ['fresh'] } }]);
});
