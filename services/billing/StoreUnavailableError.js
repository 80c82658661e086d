/** The store could not be reached. The code is the one that the API uses for the same cause. */
export class StoreUnavailableError extends Error {
  name = 'StoreUnavailableError';
  code = 'store_unavailable';
}
