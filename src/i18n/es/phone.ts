import type { phone as english } from '../en/phone';

export const phone: typeof english = {
  hideAmounts: 'Ocultar importes',
  showAmounts: 'Mostrar importes',
  shared: {
    title: 'Compartido con la app',
    nothing: 'No se ha podido leer nada. Si era un archivo, elígelo aquí.',
  },
  widget: {
    name: 'Hoy',
    open: 'Abre la app para ver el día',
    nothing: 'No queda nada por hoy',
    habits_one: '{{count}} hábito',
    habits_other: '{{count}} hábitos',
    tasks_one: '{{count}} tarea',
    tasks_other: '{{count}} tareas',
  },
};
