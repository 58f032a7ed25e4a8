import type * as native from './out-of-sight';

// Both keep the Tab key out, and keep the layout, so that coming back costs nothing. The first also
// spares the browser from restyling everything inside.
const property = CSS.supports('content-visibility', 'hidden') ? 'contentVisibility' : 'visibility';

export const OUT_OF_SIGHT: typeof native.OUT_OF_SIGHT = { [property]: 'hidden' };
