// A browser cannot set headers on a socket, and a URL would end up in logs.
export const openSocket = (url, accessToken) =>
  new WebSocket(url, ['bearer', accessToken]);
