import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Recordatorios',
  done: {
    habit: 'Hábito marcado',
    task: 'Tarea completada',
    gone: 'Eso ya estaba hecho',
    needsAmount: 'Toca el día para anotar la cantidad',
  },
  snooze: 'Posponer {{minutes}} min',
  snoozed: 'Pospuesto hasta: {{time}}',
  dueOn: 'Vence: {{day}}, {{time}}',
  several: { title: 'Recordatorios de hoy', body: 'Abre la app para verlos.' },
  needsPermission: 'Los recordatorios necesitan tu permiso para mostrar notificaciones.',
  allow: 'Permitir',
  blocked: 'Las notificaciones de esta app están desactivadas, así que no verás recordatorios.',
  blockedInBrowser:
    'Este navegador bloquea las notificaciones de la app. Permítelas en los ajustes del sitio.',
  openSettings: 'Abrir ajustes',
  exact: 'Hora exacta',
  exactWhy: 'Android puede retrasar los recordatorios hasta que permitas las alarmas de esta app.',
  browser:
    'En un navegador, los recordatorios solo aparecen con esta pestaña abierta y no tienen el botón para marcarlos. La app del teléfono también avisa cuando está cerrada.',
  unsupported:
    'Este navegador no puede mostrar recordatorios. La app del teléfono sí, incluso cerrada.',
  habit: {
    name: 'Recordatorios de hábitos',
    when: 'A la hora de cada hábito',
    title: 'Recordatorio de un hábito',
    body: 'Es el momento de tu hábito.',
  },
  routine: {
    name: 'Recordatorios de rutinas',
    when: 'A la hora de cada rutina, en sus días',
    title: 'Recordatorio de rutina',
    body: 'Es la hora de tu rutina.',
  },
  timer: {
    name: 'Cronómetros de hábitos',
    when: 'Cuando un cronómetro llega al objetivo de su hábito',
    title: 'Cronómetro de hábito',
    body: 'Se cumplió el tiempo. Para el cronómetro para anotarlo.',
  },
  task: {
    name: 'Tareas con hora',
    when: 'Cuando vence una tarea con hora',
    title: 'Recordatorio de una tarea',
    body: 'Vence hoy ({{time}})',
  },
  bill: {
    name: 'Pagos por confirmar',
    when: 'El día que vencen, a las {{time}}',
    title: 'Vence un pago',
    body: 'Vence hoy. Confírmalo para añadirlo a tus movimientos.',
  },
  overdraft: {
    name: 'Saldo bajo',
    when: 'Tres días y un día antes de que una cuenta quede en negativo',
    title: 'Una de tus cuentas',
    body: 'Pronto quedaría en negativo. Mira lo que viene.',
  },
  missions: {
    name: 'Nuevas misiones',
    when: 'Cada mañana, a las {{time}}',
    title: 'Nuevas misiones del día',
    body: 'Tres formas nuevas de ganar XP hoy.',
  },
  rest: {
    name: 'Tiempo de descanso',
    when: 'Al terminar el descanso entre series',
    title: 'Fin del descanso',
    body: 'Es hora de la siguiente serie.',
  },
};
