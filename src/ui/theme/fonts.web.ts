import type * as native from './fonts';

const WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

// The files hold Inter's Latin letters. They load while the database opens, and never block text.
for (const weight of Object.values(WEIGHTS)) {
  const face = new FontFace('Inter', `url(/fonts/inter-${weight}.woff2)`, {
    weight,
    display: 'swap',
  });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

export const font: typeof native.font = (weight) => ({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeight: WEIGHTS[weight],
});

export const useFontsReady: typeof native.useFontsReady = () => true;
