/**
 * One step, by its first character:
 *
 * - `/path` opens a route, with `{table}` or `{table:name}` for a record's id
 * - `>Name` presses the control whose name starts so
 * - `Name=text` types into a field, and `@text` hands a file with that text to the file picker
 * - `?text` waits for that text, and `!Key` presses a key
 * - `<Name` presses a control on the way to somewhere else
 *
 * The first two and `?` are followed by an inspection.
 */
export type Step = string;

/** Opens each sheet in turn and closes it again. */
const peek = (...names: string[]): Step[] => names.flatMap((name) => [`>${name}`, '!Escape']);

const MONEY = ['now', 'budgets', 'worth', 'ahead', 'upcoming', 'goals', 'past'];
const TASKS = ['today', 'upcoming', 'inbox', 'projects', 'completed'];
const STATEMENT =
  'Fecha;Concepto;Importe\n02/01/2026;Farmacia;-4,50\n03/01/2026;Sueldo;900,00\n;Taxi;-9';

/** A new user who is not signed in, from onboarding. */
export const EMPTY: Step[][] = [
  ['>Español', '>Explorar con datos', '?Aquí no se guarda', '/settings', '<Quitar'],
  ['<Español', '>Ya tengo datos', '<Atrás', '>Empezar'],
  MONEY.map((tab) => `/money?tab=${tab}`),
  TASKS.map((view) => `/tasks?tab=${view}`),
  ['/habits', '>Rutinas', '/habit-archive', '/workouts', '>Historial', '/review', '/planner'],
  ['/programmes', '/body', '/plates'],
  ['/league', '/friends', '/backup-restore', '/paywall?limit=habits'],
  [
    '/sign-in',
    '>¿Olvidaste',
    '/sign-in?mode=up',
    'Correo=ana@example.com',
    'Alias=ana',
    'Contraseña=x',
    '!Enter',
    '?Usa de 8',
  ],
  ['/subscriptions', '/instalments'],
  ['/shared', '/habit?id=none', '/no/such/screen'],
];

/** Three months of records, signed in with a friend and a request waiting. */
export const FULL: Step[][] = [
  [
    '/settings',
    ...peek('Moneda base', 'Inicio de semana'),
    '/about',
    '/home-layout',
    '/',
    '/review',
    '>Mes',
    '>Año',
  ],
  [
    '/',
    '<Registro rápido',
    '?Di o escribe',
    '>¿Qué puedo decir?',
    'Registro rápido=bla bla',
    '!Enter',
    '?No se entendió',
  ],
  [
    '/',
    '<Registro rápido',
    'Registro rápido=Taxi 12, hice mi lectura y corrí 30 minutos',
    '!Enter',
    '?Taxi',
    '>Editar',
  ],
  ['/', '<Dictar un registro', '?Aquí no se puede dictar'],
  ['/league', '/friends', '>ben', '>Bloquear', '!Escape'],
  ['/profile', ...peek('Cerrar sesión'), '/handle-form', '/password-form', '>Guardar'],
  ['/devices', '/server-form', '>Usar este', '/email-form', '/email-form?mode=confirm'],
  ['/active-records-form', '/paywall', '<Probar', '?Empezó tu prueba', '/settings'],
  [...MONEY.map((tab) => `/money?tab=${tab}`), ...peek('Periodo')],
  ['months', 'currencies', 'exchange'].map((kind) => `/report?kind=${kind}`),
  ['/money?tab=upcoming', '>Luz', '/repeat-form?id={repeats:Alquiler}'],
  [
    '/money?tab=ahead',
    ...peek('Puedes gastar', 'Previsión de', 'Aparta'),
    '/repeat-form?kind=expected',
  ],
  ['/subscriptions', '/instalments', '/transaction-form?opens=instalments'],
  ['/instalment-plan?id={transactions:Portátil}', ...peek('Liquidar ya')],
  ['/transaction-form', ...peek('Cuenta', 'Fecha', 'Más categorías'), '>Repetir', '!Escape'],
  ['/transaction-form', '>Guardar', '>Traspaso', '<Cerrar'],
  ['/transaction-form?id={transactions:Café}', ...peek('Repartir'), '>Eliminar'],
  ['/transactions', ...peek('Categoría', 'Fechas', 'Importe'), '>Seleccionar'],
  [
    '/accounts',
    '/account?id={accounts:Visa}',
    ...peek('Más acciones', 'Ajustar saldo', 'Días de cierre'),
  ],
  [
    '/to-check',
    '/account-form',
    '/account-form?id={accounts:Visa}',
    '/categories',
    '/category-form',
  ],
  ['/payees', '>Etiquetas', '>Reglas', '/rule-form?id={filing_rules}', '/rule-form', '>Guardar'],
  ['/payee?id={payees}', ...peek('Más acciones'), '/tag?id={tags}', '/to-file'],
  [
    '/report?kind=payee',
    '/report?kind=tag',
    '/transaction-form',
    ...peek('Beneficiario', 'Etiquetas'),
  ],
  ['/people', '/person?id={people:Ana}', ...peek('Más acciones', 'Compartir resumen')],
  ['/transaction-form?amount=90&withPersonId={people:Ana}', '>Con Ana', '>Por importes'],
  ['/account?id=sample.account.loan', '/account-form?id=sample.account.loan'],
  ['/category-form?id=category.food', ...peek('Icono'), '/rates', '/rate-form'],
  ['/budget-form', '>Guardar', '/budget-form?id=budget.category.food', '/goal-form'],
  ['/goal?id={goals}', '>Aportar', '!Escape'],
  [...TASKS.map((view) => `/tasks?tab=${view}`), '/task-search', '/task-order?of=projects'],
  [
    '/tasks?tab=projects',
    '>Nuevo proyecto',
    'Nombre=Jardín',
    '!Enter',
    '?No se pudo guardar',
    '<Cancelar',
  ],
  ['/task-form', 'Título=Llamar', '>Cerrar', '<Descartar'],
  [
    '/task-form?id={tasks:Terminar el informe trimestral}',
    ...peek('Hora'),
    '/project?id={projects}',
  ],
  ['/postpone-sheet?id={tasks:Regar las plantas}.0'],
  ['/plan-week', '>Ahora no', '/search', '/search?text=ca'],
  ['/tasks', '<Más acciones', '>Seleccionar tareas', '>Todas'],
  ['/planner', ...peek('Mover', 'Añadir una tarea')],
  [
    '/habits',
    ...peek('Pausar todos'),
    '>Meditar, Hoy',
    '>Deshacer',
    '/habit-order',
    '/habit-archive',
    '/habit-form',
    '>Icono y color',
    '!Escape',
    '>Más opciones',
    '>Reducir o dejar',
    '<Cerrar',
    '<Descartar',
  ],
  ['/habit?id={habits:Leer}', ...peek('Leer', 'Más acciones')],
  ['/habits?tab=routines', '/routine?id={routines}', '/routine-form?id={routines}'],
  ['/workouts', '>Historial', '>Ejercicios', ...peek('Nuevo ejercicio')],
  ['/workout?id={workouts:Empuje}', '>Press de banca', '/workout-form?id={workouts:Empuje}'],
  ['/programmes', ...peek('Torso y pierna')],
  ['/programme-form', '>Días fijos', '>Ajustar', '<Cerrar', '<Descartar'],
  ['/programme?id={programmes}', ...peek('Press de banca'), '/programme-form?id={programmes}'],
  ['/plates?weight=103', '>Tu barra', '/body', '>Cintura', '/body-form'],
  ['/workout-template-form?id={workout_templates}', ...peek('Añadir ejercicio')],
  ['/workouts', '<Entrenar', '>Empezar Empuje', ...peek('Opciones de')],
  ['/live-workout', '>Press de banca, serie 2', ...peek('Terminar'), '/'],
  ['/import', `@${STATEMENT}`, '?¿Qué fecha es'],
  ['/catch-up', '¿Cuánto hay ahora=1', '?Contar la diferencia', '>Cerrar', '<Descartar'],
  ['/recently-deleted', '/copies', '?Copia diaria', '>24 sept'],
  ['/backup-restore', '/restore', '@nada', '?No se cambió nada', '/delete-all', '>Eliminar todo'],
  ['/settings', '>Copia y sincronización', '>Activar la copia', '>Ya la guardé'],
];
