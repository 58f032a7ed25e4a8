import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  "title": "Todo tu día, en un solo lugar",
  "body": "Dinero, hábitos, tareas y entrenos. Di o escribe una frase para registrar cualquiera.",
  "privacy": "Sin registro. Tus datos se quedan en este dispositivo.",
  "start": "Empezar",
  "examples": {
    "money": "«Gasté 12 en comida»",
    "habits": "«Hice mi lectura»",
    "tasks": "«Llamar al banco el viernes»",
    "workouts": "«Entrené 45 minutos»"
  }
};
