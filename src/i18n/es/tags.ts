import type { tags as english } from '../en/tags';

export const tags: typeof english = {
  title: 'Etiquetas',
  chosen: 'Etiquetas: {{names}}',
  find: 'Buscar o añadir una etiqueta',
  add: 'Añadir «{{name}}»',
  hint: 'Una etiqueta reúne gastos y tareas de todo tipo, como un viaje. Escribe un nombre para añadir una.',
};
