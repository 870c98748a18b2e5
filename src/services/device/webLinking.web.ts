import type * as Phone from './webLinking';

/** Every screen has the same address: Back works, and no sum reaches the browser's history. */
export const backButtonLinking: typeof Phone.backButtonLinking = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
