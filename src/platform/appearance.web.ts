import type * as native from './appearance';

// A page cannot change what the browser reports as the system's scheme.
export const declareScheme: typeof native.declareScheme = () => undefined;

export const paintWindow: typeof native.paintWindow = (scheme, background) => {
  document.querySelector('meta[name=color-scheme]')?.setAttribute('content', scheme);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', background);
  for (const element of document.querySelectorAll<HTMLElement>('html, body, #root')) {
    element.style.background = background;
  }
};
