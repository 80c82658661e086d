import { createAnalysis } from '../fake-server/builders';

/** Returns "Product 1", the newest, to "Product `count`". */
export function createNumberedAnalyses(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    createAnalysis({ productName: `Product ${index + 1}`, entries: ['retinol'], ...overrides }),
  );
}
