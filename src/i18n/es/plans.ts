import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  title: 'Llega más lejos con Pro',
  body: 'Pro elimina todos los límites. Con cualquier plan, tus registros nunca se borran.',
  active: 'Tienes Pro, sin límites.',
  compare: 'Comparación de planes',
  feature: 'Función',
  free: 'Gratis',
  pro: 'Pro',
  unlimited: 'Sin límite',
  fullHistory: 'Todo',
  basic: 'Básicos',
  advanced: 'Avanzados',
  notNow: 'Ahora no',
  seePro: 'Ver Pro',
  everyPlan:
    'Todos los planes incluyen movimientos, cuentas, tareas y registros escritos sin límite, además de importar y exportar.',
  ecb: 'Los tipos de cambio del Banco Central Europeo se pueden obtener gratis del BCE. Los hemos recalculado con base en USD.',
  olderKept:
    'El plan gratuito muestra los últimos {{days}} días. Los registros anteriores se conservan.',
  readOnly:
    'Esto supera el límite del plan gratuito, así que es de solo lectura. Aún puedes archivarlo, eliminarlo o exportarlo.',
  features: {
    budgets: 'Presupuestos',
    goals: 'Metas de ahorro',
    habits: 'Hábitos',
    workoutsPerMonth: 'Entrenamientos al mes',
    voicePerDay: 'Dictados al día',
    historyDays: 'Historial',
    advancedReports: 'Informes',
  },
  full: {
    budgets: 'Ya usas los {{limit}} presupuestos gratuitos. Para otro, elimina uno o pasa a Pro.',
    goals: 'Ya usas las {{limit}} metas gratuitas. Para otra, archiva una o pasa a Pro.',
    habits: 'Ya usas los {{limit}} hábitos gratuitos. Para otro, archiva uno o pasa a Pro.',
  },
  hit: {
    budgets: 'El plan gratuito incluye {{limit}} presupuestos.',
    goals: 'El plan gratuito incluye {{limit}} metas de ahorro.',
    habits: 'El plan gratuito incluye {{limit}} hábitos.',
    workoutsPerMonth: 'El plan gratuito incluye {{limit}} entrenamientos al mes.',
    voicePerDay: 'El plan gratuito incluye {{limit}} dictados al día. Escribir no tiene límite.',
    historyDays:
      'El plan gratuito muestra los últimos {{limit}} días. Los registros anteriores se conservan.',
    advancedReports:
      'Los informes de cualquier periodo, por moneda y de ganancias por tipo de cambio son parte de Pro.',
  },
};
