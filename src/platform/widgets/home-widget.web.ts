import type * as native from './home-widget';

// A browser has no widgets.
export const homeWidget: typeof native.homeWidget = {
  isPlaced: async () => false,
  ticks: async () => [],
  show: async () => undefined,
  serve: () => undefined,
};
