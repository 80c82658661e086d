export class HttpError extends Error {
  constructor(status, code) {
    super(code);
    this.status = status;
    this.code = code;
  }
}

export function findOrThrow404(items, predicate) {
  const item = items.find(predicate);
  if (!item) {
    throw new HttpError(404, 'not_found');
  }
  return item;
}
