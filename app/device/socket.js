export const openSocket = (url, accessToken) =>
  new WebSocket(url, undefined, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
