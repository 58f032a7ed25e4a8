import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Todo tu día,\nen un solo lugar',
  body: 'Dinero, hábitos, tareas y entrenamientos. Di o escribe una frase para registrar cualquiera.',
  privacy: 'Sin cuenta. Tus datos no salen del dispositivo.',
  start: 'Empezar',
  sample: {
    offer: 'Explorar con datos de ejemplo',
    harmless: 'Tus registros se quedan como están',
    name: 'Datos de ejemplo',
    banner: 'Datos de ejemplo. Aquí no se guarda nada.',
    leave: 'Quitar',
  },
  examples: {
    money: '«Gasté {{lunch}} en comida»',
    habits: '«Hice mi lectura»',
    tasks: '«Llamar al banco el viernes»',
    workouts: '«Entrené 45 minutos»',
  },
};
