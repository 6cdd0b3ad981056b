// The phone's network, over real sockets. Node's own fetch stays as it is, so
// that a test can reach the server while the phone is offline.
import { readFile } from 'node:fs/promises';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import NodeWebSocket from 'ws';
import { state } from './state';

// Kept before React Native's replaces the global one.
const NodeFormData = (state.NodeFormData ??= globalThis.FormData);

async function toNodeBody(body) {
  if (!body?.getParts) {
    return body;
  }
  const form = new NodeFormData();
  for (const { fieldName, string, uri, name, type } of body.getParts()) {
    if (uri) {
      const bytes = await readFile(uri.replace(/^file:\/\//, ''));
      form.append(fieldName, new Blob([bytes], { type }), name);
    } else {
      form.append(fieldName, string);
    }
  }
  return form;
}

const nodeFetch = (state.nodeFetch ??= globalThis.fetch);

/** As much of XMLHttpRequest as axios uses. */
class PhoneRequest extends EventTarget {
  upload = new EventTarget();
  status = 0;
  timeout = 0;
  onloadend = null;
  headers = new Headers();
  stop = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers.set(name, value);
  }

  getAllResponseHeaders() {
    return [...this.replyHeaders].map(pair => pair.join(': ')).join('\r\n');
  }

  abort() {
    this.stop.abort('abort');
  }

  async send(body) {
    const cut = () => this.stop.abort('error');
    const timer =
      this.timeout &&
      setTimeout(() => this.stop.abort('timeout'), this.timeout);
    state.connections.add(cut);
    if (!state.online) {
      cut();
    }
    const outcome = await this.exchange(body).then(
      () => 'load',
      () => this.stop.signal.reason ?? 'error',
    );
    clearTimeout(timer);
    state.connections.delete(cut);
    this[`on${outcome}`]?.({});
    this.onloadend?.({});
  }

  async exchange(body) {
    if (body?.getParts) {
      // The phone writes this header itself, with the boundary.
      this.headers.delete('content-type');
    }
    const reply = await nodeFetch(this.url, {
      method: this.method,
      headers: this.headers,
      body: await toNodeBody(body),
      signal: this.stop.signal,
    });
    this.upload.dispatchEvent(
      Object.assign(new Event('progress'), {
        lengthComputable: true,
        loaded: 1,
        total: 1,
      }),
    );
    this.upload.dispatchEvent(new Event('loadend'));
    this.responseText = this.response = await reply.text();
    this.replyHeaders = reply.headers;
    this.status = reply.status;
  }
}

class PhoneSocket extends NodeWebSocket {
  constructor(...settings) {
    super(...settings);
    const cut = () => this.terminate();
    state.connections.add(cut);
    this.on('close', () => state.connections.delete(cut));
    // On a phone, an error that nobody listens to is not thrown.
    this.on('error', () => {});
    if (!state.online) {
      cut();
    }
  }
}

export const networkGlobals = {
  FormData: PhoneFormData,
  WebSocket: PhoneSocket,
  XMLHttpRequest: PhoneRequest,
};

const connection = () => ({
  type: state.online ? 'wifi' : 'none',
  isConnected: state.online,
  isInternetReachable: state.online,
  details: null,
});

function onNetworkChange(listener) {
  state.networkListeners.add(listener);
  return () => state.networkListeners.delete(listener);
}

/** @react-native-community/netinfo */
export const netInfo = {
  configure() {},
  refresh: async () => state.networkListeners.forEach(listener => listener()),
  addEventListener(listener) {
    listener(connection());
    return onNetworkChange(() => listener(connection()));
  },
};
