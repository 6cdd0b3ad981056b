import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { loadAfresh, phone, startServer } from '../testing';
import { say } from '../testing/say';

const HOUR = 60 * 60_000;
const PhoneSocket = global.WebSocket;

let server;
let seller;
let buyer;
let id;
let running = [];

beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  [seller, buyer] = await Promise.all([server.signUp(), server.signUp()]);
  ({ id } = await buyer.post('/conversations', { userId: seller.id }));
});
afterEach(() => {
  running.forEach(stop => stop());
  running = [];
  global.WebSocket = PhoneSocket;
  jest.useRealTimers();
});

/** The app's services, freshly started on what the phone has stored, with the thread open. */
async function startDevice(user) {
  const app = loadAfresh(() => ({
    ...require('@tanstack/react-query'),
    ...require('../context/chat'),
    ...require('../device/photos'),
    ...require('./liveChat'),
    ...require('./outboxStorage'),
    ...require('./queryClient'),
    ...require('./session'),
    ...require('./threads'),
  }));
  await app.startSession(user);
  const thread = new app.QueryObserver(app.queryClient, {
    queryKey: app.threadKey(user.id, id),
    queryFn: ({ signal }) => app.catchUp(user.id, id, signal),
  });
  const stops = [
    app.startLiveChat(user.id, () => {}),
    thread.subscribe(() => {}),
  ];
  running.push(...stops);
  return {
    app,
    send: text => app.currentOutbox().add(id, { text }),
    unsent: () => app.useChatStore.getState().outbox,
    thread: () => thread.getCurrentResult().data,
    quit: () => stops.forEach(stop => stop()),
  };
}

const numbered = (count, from = 1) =>
  Array.from({ length: count }, (_, index) => `Message ${from + index}`);
const textsOf = messages => messages?.map(message => message.text);
const stored = () =>
  seller.getAll(`/conversations/${id}/messages`, { after: 0 });
const allSent = device =>
  waitFor(() => expect(device.unsent()).toEqual([]), { timeout: 100_000 });

/** Sockets that die at seeded moments. Gives the count of each kind of mishap. */
function breakSockets(seed) {
  const dice = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 20_000 });
  const mishaps = { beforeSend: 0, afterSend: 0, ack: 0, incoming: 0 };
  const strikes = (kind, percent) =>
    dice.pop() < percent && Boolean(++mishaps[kind]);
  global.WebSocket = class extends PhoneSocket {
    send(frame) {
      if (strikes('beforeSend', 2)) {
        this.terminate();
      } else {
        super.send(frame, () => strikes('afterSend', 2) && this.terminate());
      }
    }

    emit(name, ...details) {
      const frame = name === 'message' ? String(details[0]) : '';
      if (frame.includes('message:ack') && strikes('ack', 3)) {
        return this.terminate();
      }
      if (frame.includes('message:new') && strikes('incoming', 1)) {
        return this.terminate();
      }
      return super.emit(name, ...details);
    }
  };
  return mishaps;
}

test('500 messages arrive once and in order through lost sockets, lost acks and restarts', async () => {
  const mishaps = breakSockets(7);
  const texts = numbered(500);
  const receiver = await startDevice(seller);
  let sender = await startDevice(buyer);
  await Promise.all(texts.map(sender.send));

  for (const left of [400, 250, 100]) {
    await waitFor(() => expect(sender.unsent().length).toBeLessThan(left), {
      timeout: 100_000,
    });
    await server.restart();
    if (left === 250) {
      sender.quit();
      sender = await startDevice(buyer);
      await waitFor(() => expect(sender.thread()).toBeDefined());
    }
  }
  await waitFor(() => expect(sender.thread().through).toBe(500), {
    timeout: 100_000,
  });
  await allSent(sender);

  const messages = await stored();
  expect(textsOf(messages)).toEqual(texts);
  expect(messages.map(({ seq }) => seq)).toEqual(texts.map((_, at) => at + 1));
  expect(await seller.get('/conversations/unread')).toEqual({ total: 500 });
  expect(await buyer.get('/conversations/unread')).toEqual({ total: 0 });
  expect(Math.min(...Object.values(mishaps))).toBeGreaterThan(0);

  await waitFor(() => expect(receiver.thread().through).toBe(500));
  await waitFor(async () => {
    if (receiver.thread().messages[0].seq > 1) {
      await receiver.app.loadEarlier(seller.id, id);
    }
    expect(textsOf(receiver.thread().messages)).toEqual(texts);
  });
}, 300_000);

test('ten queued offline survive a restart, and an eleventh typed while reconnecting goes last', async () => {
  phone.setOnline(false);
  const before = await startDevice(buyer);
  await Promise.all(numbered(10).map(before.send));
  before.quit();

  phone.setOnline(true);
  const after = await startDevice(buyer);
  await after.send('Message 11');
  await allSent(after);
  expect(textsOf(await stored())).toEqual(numbered(11));
});

test('a queue stored in format 1 opens whole, and goes before what is added to it', async () => {
  phone.setOnline(false);
  const first = await startDevice(buyer);
  phone.queuePickedPhotos(1);
  const [{ path }] = (await first.app.pickPhotos({ source: 'library' })).photos;
  first.quit();
  const queue = {
    '7c1f6a52-0d0e-4f7b-9a44-2f3a8d1c0001': `{"version":1,"entry":{"text":"Noch zu haben?","conversationId":"${id}","clientId":"7c1f6a52-0d0e-4f7b-9a44-2f3a8d1c0001","queuedAt":1767690000000}}`,
    '1b9e33c7-5a41-4c02-8e6d-90b7e4aa0002': `{"version":1,"entry":{"photo":{"path":"${path}","width":800,"height":600},"conversationId":"${id}","clientId":"1b9e33c7-5a41-4c02-8e6d-90b7e4aa0002","queuedAt":1767690000001}}`,
    'e04d8f19-77b3-4d5e-b1c8-5c6f2e9d0003': `{"version":1,"entry":{"text":"Half price?","conversationId":"${id}","clientId":"e04d8f19-77b3-4d5e-b1c8-5c6f2e9d0003","queuedAt":1767690000002,"failure":"blocked"}}`,
  };
  for (const [clientId, text] of Object.entries(queue).reverse()) {
    await AsyncStorage.setItem(
      `kitegear:account:${buyer.id}:outbox:${clientId}`,
      text,
    );
  }

  const device = await startDevice(buyer);
  await device.send('New');
  expect(device.unsent().slice(0, 3)).toEqual(
    Object.values(queue).map(text => JSON.parse(text).entry),
  );
  phone.setOnline(true);
  await waitFor(() =>
    expect(textsOf(device.unsent())).toEqual(['Half price?']),
  );
  expect(await stored()).toMatchObject([
    { text: 'Noch zu haben?' },
    { photoUrl: expect.any(String) },
    { text: 'New' },
  ]);
});

test('a damaged record holds up no other message', async () => {
  phone.setOnline(false);
  const first = await startDevice(buyer);
  await first.send('Whole');
  first.quit();
  await AsyncStorage.setItem(`kitegear:account:${buyer.id}:outbox:x`, '{"ver');
  phone.setOnline(true);
  await startDevice(buyer);
  await waitFor(async () => expect(textsOf(await stored())).toEqual(['Whole']));
});

test('messages to a pending conversation join the existing one, in order', async () => {
  const pendingId = `to-${seller.id}`;
  const device = await startDevice(buyer);
  const add = text => device.app.currentOutbox().add(pendingId, { text });
  await Promise.all(numbered(5).map(add));
  await waitFor(() =>
    expect(device.app.useChatStore.getState().started[pendingId]).toBe(id),
  );
  await Promise.all([add('Message 6'), device.send('Message 7')]);
  await allSent(device);
  expect(textsOf(await stored())).toEqual(numbered(7));
});

test('the next account sees and sends nothing of the last one, whose messages wait for it', async () => {
  const stranger = await server.signUp();
  const own = await stranger.post('/conversations', { userId: seller.id });
  phone.setOnline(false);
  const { app, send, unsent } = await startDevice(buyer);
  await send('Private');
  await app.endSession();
  expect(unsent()).toEqual([]);

  phone.setOnline(true);
  await app.startSession(stranger);
  running.push(app.startLiveChat(stranger.id, () => {}));
  await app.currentOutbox().add(own.id, { text: 'Mine' });
  expect(textsOf(unsent())).toEqual(['Mine']);
  await allSent({ unsent });
  expect(await stored()).toEqual([]);

  await startDevice(buyer);
  await waitFor(async () =>
    expect(await stored()).toMatchObject([
      { text: 'Private', senderId: buyer.id },
    ]),
  );
});

test('a refused message waits with its reason, and goes once when tried again', async () => {
  const device = await startDevice(buyer);
  await seller.put(`/blocks/${buyer.id}`);
  await device.send('Hello?');
  await waitFor(() => expect(device.unsent()[0].failure).toBe('blocked'));

  await seller.delete(`/blocks/${buyer.id}`);
  await device.app.currentOutbox().retry(device.unsent()[0]);
  await allSent(device);
  expect(textsOf(await stored())).toEqual(['Hello?']);
});

test('a photo keeps its place between texts, and one that is gone fails alone', async () => {
  phone.setOnline(false);
  const device = await startDevice(buyer);
  phone.queuePickedPhotos(2);
  const [photo, lost] = (
    await device.app.pickPhotos({
      source: 'library',
      limit: 2,
    })
  ).photos;
  await device.app.deletePhoto(lost.path);
  for (const content of [
    { text: 'A' },
    { photo: lost },
    { photo },
    { text: 'B' },
  ]) {
    await device.app.currentOutbox().add(id, content);
  }
  phone.setOnline(true);

  await waitFor(() =>
    expect(device.unsent()).toMatchObject([{ failure: 'unreadable' }]),
  );
  expect(await stored()).toMatchObject([
    { text: 'A' },
    { photoUrl: expect.any(String) },
    { text: 'B' },
  ]);
});

test('a photo whose upload the server has dropped is uploaded again', async () => {
  const device = await startDevice(buyer);
  phone.queuePickedPhotos(1);
  const [photo] = (await device.app.pickPhotos({ source: 'library' })).photos;
  await device.app.currentOutbox().add(id, { photo, photoKey: 'dropped' });
  await allSent(device);
  expect(await stored()).toMatchObject([{ photoUrl: expect.any(String) }]);
});

test('a deleted account leaves no queued message or photo on the phone', async () => {
  phone.setOnline(false);
  const { app, quit } = await startDevice(buyer);
  phone.queuePickedPhotos(1);
  const [photo] = (await app.pickPhotos({ source: 'library' })).photos;
  await app.currentOutbox().add(id, { photo });
  quit();
  await app.discardOutboxOf(buyer.id);
  expect(await app.outboxStorage(buyer.id).readAll()).toEqual([]);
  await expect(
    app.appendPhoto(new FormData(), 'file', photo.path),
  ).rejects.toMatchObject({ code: 'unreadable' });
});

test('an outage and a limit are waited out, not shown as failures', async () => {
  const refusals = ['unavailable', 'limit'];
  global.WebSocket = class extends PhoneSocket {
    send(frame) {
      const code = refusals.shift();
      if (!code) {
        return super.send(frame);
      }
      const data = { clientId: JSON.parse(frame).data.clientId, code };
      return this.emit(
        'message',
        JSON.stringify({ event: 'message:error', data }),
      );
    }
  };
  const device = await startDevice(buyer);
  await Promise.all(numbered(2).map(device.send));
  await allSent(device);
  expect(refusals).toEqual([]);
  expect(textsOf(await stored())).toEqual(numbered(2));
});

test('after a long gap the thread shows the latest page, with no hole before it', async () => {
  await say(server, seller, id, ...numbered(3));
  const device = await startDevice(buyer);
  await waitFor(() => expect(device.thread()?.through).toBe(3));
  phone.setOnline(false);
  await say(server, seller, id, ...numbered(97, 4));
  phone.setOnline(true);

  await waitFor(() =>
    expect(textsOf(device.thread().messages)).toEqual(numbered(20, 81)),
  );
  await device.app.loadEarlier(buyer.id, id);
  expect(textsOf(device.thread().messages)).toEqual(numbered(40, 61));
});

test('a link that has gone silent is found and replaced', async () => {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });
  const sockets = [];
  global.WebSocket = class extends PhoneSocket {
    constructor(...settings) {
      super(...settings);
      this.on('open', () => sockets.push(this));
    }

    send(frame) {
      return this !== sockets[0] && super.send(frame);
    }
  };
  await startDevice(buyer);
  const opened = count =>
    new Promise(function look(resolve) {
      return sockets.length === count ? resolve() : setImmediate(look, resolve);
    });
  await opened(1);
  jest.advanceTimersByTime(40_000);
  await opened(2);
  expect(sockets[0].readyState).not.toBe(PhoneSocket.OPEN);
});

test('an expired token is renewed before the socket reconnects', async () => {
  const device = await startDevice(buyer);
  await device.send('Before');
  await allSent(device);
  await server.clock.advance(2 * HOUR);
  await server.restart();
  await device.send('After');
  await allSent(device);
  expect(device.app.accessToken()).not.toBe(buyer.accessToken);
  expect(textsOf(await stored())).toEqual(['Before', 'After']);
});
