import type { ServerLink, TokenVault } from '../server';

export const server: ServerLink = {
  url: location.origin,
  fetch: (address, init) => fetch(address, init),
  openSocket: (address) => new WebSocket(address),
};

/** The server sets an HttpOnly cookie, so no script ever holds the token. */
export const tokens: TokenVault = {
  read: () => null,
  keep: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
