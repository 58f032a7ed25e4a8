import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  general: 'General',
  language: 'Idioma',
  languages: {
    en: 'English',
    es: 'Español',
  },
  baseCurrency: 'Moneda base',
  baseCurrencyHint: 'Los totales se muestran en esta moneda. Cada registro conserva la suya.',
  weekStart: 'Inicio de semana',
  monday: 'Lunes',
  sunday: 'Domingo',
  theme: 'Tema',
  themes: { dark: 'Oscuro', light: 'Claro', system: 'Como el sistema' },
  speechLanguage: 'Idioma del dictado',
  appLanguage: 'El de la app',
  weightUnit: 'Unidad de peso',
  kg: 'Kilogramos (kg)',
  lb: 'Libras (lb)',
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    privacy:
      'Tus registros se guardan en este dispositivo. La voz también se transcribe en él y el audio nunca sale de aquí.',
    credits: 'Créditos',
    rates: 'Tipos de cambio',
    ratesBody: 'Del Banco Central Europeo y de currency-api, de Fawaz Ahmed (CC0).',
    type: 'Tipografía',
    typeBody: 'Inter, de los autores del proyecto Inter (SIL Open Font License 1.1).',
    icons: 'Iconos',
    iconsBody: 'Lucide (licencia ISC).',
    names: 'Nombres de monedas',
    namesBody: 'Unicode CLDR (licencia Unicode).',
  },
};
