import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Buscar en todo',
  hint: 'Una palabra, un nombre, un importe o una #etiqueta encuentra pagos, tareas, hábitos y entrenos.',
  none: 'Nada coincide con «{{text}}»',
  noneText: 'Prueba con menos palabras, o solo con el principio de una.',
  archived: 'En el archivo',
  workout: 'Entreno',
  groups: { names: 'Ir a', transactions: 'Movimientos', tasks: 'Tareas', notes: 'Notas de hábitos', workouts: 'Entrenos' },
  more: {
    names: 'Mostrar más',
    transactions: 'Todos los movimientos que coinciden',
    tasks: 'Todas las tareas que coinciden',
    notes: 'Más notas',
    workouts: 'Más entrenos',
  },
  kinds: {
    account: 'Cuenta',
    payee: 'Beneficiario',
    repeat: 'Movimiento recurrente',
    person: 'Persona',
    tag: 'Etiqueta',
    goal: 'Meta',
    category: 'Categoría',
    project: 'Proyecto',
    section: 'Sección de un proyecto',
    habit: 'Hábito',
    routine: 'Rutina',
    programme: 'Programa',
    template: 'Plantilla de entreno',
    exercise: 'Ejercicio',
  },
};
