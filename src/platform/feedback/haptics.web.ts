import type * as native from './haptics';

export const haptic: typeof native.haptic = () => undefined;
