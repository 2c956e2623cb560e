export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'addEventListener'>;

/** How this device reaches the server. */
export interface ServerLink {
  url: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => LiveSocket;
}

/** Where a phone keeps its token. A browser keeps nothing: it has an HttpOnly cookie. */
export interface TokenVault {
  read: () => string | null;
  keep: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}
