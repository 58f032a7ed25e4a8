export const settings = {
  "title": "Settings",
  "general": "General",
  "language": "Language",
  "languages": {
    "en": "English",
    "es": "Español"
  },
  "baseCurrency": "Base currency",
  "baseCurrencyHint": "Totals are shown in this currency. Each record keeps its own.",
  "weekStart": "Week starts on",
  "monday": "Monday",
  "sunday": "Sunday",
  "weightUnit": "Weight unit",
  "kg": "Kilograms (kg)",
  "lb": "Pounds (lb)",
  "about": {
    "title": "About",
    "version": "Version {{version}}",
    "privacy": "Your records are stored on this device. Speech is transcribed on it too, and audio never leaves it.",
    "credits": "Credits",
    "rates": "Exchange rates",
    "ratesBody": "From the European Central Bank and from Fawaz Ahmed’s currency-api (CC0).",
    "type": "Typeface",
    "typeBody": "Inter, by the Inter Project Authors (SIL Open Font License 1.1).",
    "icons": "Icons",
    "iconsBody": "Lucide (ISC license).",
    "names": "Currency names",
    "namesBody": "Unicode CLDR (Unicode License)."
  }
};
