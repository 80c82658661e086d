import { flushUpdates, setOnline } from './renderApp';

const STALE_DATA_AGE_MS = 120_000;

/** Lets `server` handle the next request to `path`, and withholds the reply. */
export function delayNextReply(server, method, path) {
  const { sendRequest } = server;
  let settleDelivery;
  const delivery = new Promise((resolve) => (settleDelivery = resolve));

  server.sendRequest = async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.method === method && new URL(request.url).pathname === path) {
      server.sendRequest = sendRequest;
      await delivery;
    }
    return response;
  };

  return {
    async deliverReply() {
      settleDelivery();
      await flushUpdates();
    },

    async dropReply() {
      settleDelivery(Promise.reject(new TypeError('Network request failed')));
      await flushUpdates();
    },
  };
}

/** Has the app refetch what it shows, by reconnecting after its data has gone stale. */
export async function triggerRefetch(device) {
  jest.setSystemTime(Date.now() + STALE_DATA_AGE_MS);
  await setOnline(device, false);
  await setOnline(device, true);
}
