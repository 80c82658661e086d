import { createAnalysis, createEntitlement } from '../fake-server/builders';

/** Returns the `renderApp` or `openApp` options that open Compare as a Premium user. */
export function createCompareOptions({ first, second, ...serverState } = {}) {
  const analyses = [
    createAnalysis({ productName: 'Night cream', ...first }),
    createAnalysis({
      productName: 'Day lotion',
      ageInDays: 3,
      entries: ['aqua', 'glycerin', 'sodium-hyaluronate', 'linalool'],
      ...second,
    }),
  ];
  return {
    initialUrl: `/compare?firstId=${analyses[0].id}&secondId=${analyses[1].id}`,
    serverState: {
      analyses,
      entitlement: createEntitlement(),
      profile: { pregnant: true },
      ...serverState,
    },
  };
}
