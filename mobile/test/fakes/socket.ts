/** Replaces socket.io-client. A test plays the server by calling receiveEvent. */
type Listener = (payload?: unknown) => void;
type AuthProvider = (sendAuth: (auth: { token?: string }) => void) => void;

class FakeSocket {
  sentTokens: (string | undefined)[] = [];
  isClosed = false;
  private listeners: [string, Listener][] = [];

  constructor(private readonly provideAuth: AuthProvider) {
    this.connect();
  }

  on(event: string, listener: Listener) {
    this.listeners.push([event, listener]);
  }

  off() {
    this.listeners = [];
    return this;
  }

  connect() {
    this.provideAuth(({ token }) => this.sentTokens.push(token));
  }

  disconnect() {
    this.isClosed = true;
  }

  receiveEvent(event: string, payload?: unknown) {
    this.listeners.filter(([name]) => name === event).forEach(([, listener]) => listener(payload));
  }
}

let currentSocket: FakeSocket;

export function io(_url: string, { auth }: { auth: AuthProvider }) {
  currentSocket = new FakeSocket(auth);
  return currentSocket;
}

export function getFakeSocket() {
  return currentSocket;
}
