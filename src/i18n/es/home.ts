import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Hoy',
  league: 'Liga y amigos',
  level: 'Nivel {{level}}',
  levelProgress: '{{earned}} / {{needed}} XP',
  addTransaction: 'Añadir movimiento',
  missions: {
    title: 'Misiones',
    collect: 'Recoger +{{xp}}',
    collectLabel: 'Recoger +{{xp}} XP: {{mission}}',
    collected: 'Recogida',
    log_transaction_one: 'Registra un movimiento',
    log_transaction_other: 'Registra {{count}} movimientos',
    complete_habit_one: 'Cumple un hábito',
    complete_habit_other: 'Cumple {{count}} hábitos',
    finish_task_one: 'Completa una tarea',
    finish_task_other: 'Completa {{count}} tareas',
    log_workout_one: 'Registra un entrenamiento',
    log_workout_other: 'Registra {{count}} entrenamientos',
  },
};
