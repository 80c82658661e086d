import { createAnalysis } from '../fake-server/builders';

export function createSampleAnalyses() {
  return [
    createAnalysis({ productName: 'Night cream' }),
    createAnalysis({ productName: 'Gentle cleanser', favorite: true, entries: ['aqua'] }),
  ];
}

/** Returns "Product 1", the newest, to "Product `count`". */
export function createNumberedAnalyses(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    createAnalysis({ productName: `Product ${index + 1}`, entries: ['retinol'], ...overrides }),
  );
}
