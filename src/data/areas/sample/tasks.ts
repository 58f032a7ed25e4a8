import { addTasksInBulk, type BulkTask } from '@/data/areas/tasks/bulk';
import { addDays, type Day } from '@/domain/calendar/days';

import type { LifePart } from './life';

type Words = readonly [english: string, spanish: string];

const HOME: Words = ['Home', 'Casa'];
const WORK: Words = ['Work', 'Trabajo'];
const TRIP: Words = ['Lisbon trip', 'Viaje a Lisboa'];
const BOOKINGS: Words = ['Bookings', 'Reservas'];
const PAPERS: Words = ['Papers', 'Papeles'];
const LISBON: Words = ['lisbon', 'lisboa'];

const CHORES: [title: Words, project: Words | null][] = [
  [['Send the invoice', 'Enviar la factura'], WORK],
  [['Review the contract', 'Revisar el contrato'], WORK],
  [['Prepare the team meeting', 'Preparar la reunión de equipo'], WORK],
  [['File expenses', 'Presentar los gastos'], WORK],
  [['Update the roadmap', 'Actualizar la hoja de ruta'], WORK],
  [['Clean the fridge', 'Limpiar el refrigerador'], HOME],
  [['Change the sheets', 'Cambiar las sábanas'], HOME],
  [['Descale the coffee maker', 'Descalcificar la cafetera'], HOME],
  [['Take out the recycling', 'Sacar el reciclaje'], HOME],
  [['Pick up the parcel', 'Recoger el paquete'], null],
  [['Get a haircut', 'Cortarme el pelo'], null],
  [['Back up the photos', 'Hacer copia de las fotos'], null],
  [['Return the library books', 'Devolver los libros a la biblioteca'], null],
];

const OPEN_PERCENT = 4;

export const sampleTasks: LifePart = async (change, size, random) => {
  const say = (words: Words): string => words[change.settings.language === 'es' ? 1 : 0];
  const day = (offset: number): Day => addDays(change.today, offset);
  const task = (title: Words, project: Words | null, rest: Partial<BulkTask> = {}): BulkTask => ({
    title: say(title),
    project: project && say(project),
    ...rest,
  });
  const forTrip = (section: Words): Partial<BulkTask> => ({
    section: say(section),
    tags: [say(LISBON)],
  });
  const current = [
    task(['Renew the car insurance', 'Renovar el seguro del auto'], HOME, {
      priority: 1,
      dueDay: day(-1),
    }),
    task(['Book the dentist', 'Pedir cita con el dentista'], null, {
      priority: 3,
      dueDay: day(0),
      dueTime: '16:00',
      remindBeforeMin: 30,
      durationMin: 15,
    }),
    task(['Finish the quarterly report', 'Terminar el informe trimestral'], WORK, {
      priority: 2,
      plannedDay: day(0),
      dueDay: day(2),
      durationMin: 120,
      note: say(['Two pages at most.', 'Dos páginas como máximo.']),
      subtasks: [
        task(['Collect the figures', 'Reunir las cifras'], null, { completedOn: day(-1) }),
        task(['Draw the charts', 'Hacer los gráficos'], null),
        task(['Write the summary', 'Escribir el resumen'], null),
      ],
    }),
    task(['Water the plants', 'Regar las plantas'], HOME, {
      dueDay: day(0),
      repeat: { unit: 'day', interval: 3 },
      repeatFromCompletion: true,
    }),
    task(['Book the flights', 'Reservar los vuelos'], TRIP, {
      ...forTrip(BOOKINGS),
      priority: 2,
      dueDay: day(1),
      durationMin: 45,
    }),
    task(['Call Mum', 'Llamar a mamá'], null, {
      dueDay: day(3),
      dueTime: '18:30',
      repeat: { unit: 'week', interval: 1 },
    }),
    task(['Renew the passport', 'Renovar el pasaporte'], TRIP, {
      ...forTrip(PAPERS),
      priority: 1,
      dueDay: day(12),
    }),
    task(['Find a place to stay', 'Buscar alojamiento'], TRIP, {
      ...forTrip(BOOKINGS),
      priority: 3,
    }),
    task(['Fix the bike light', 'Arreglar la luz de la bici'], null),
    task(['Sell the old desk', 'Vender el escritorio viejo'], HOME),
  ].slice(0, size.tasks);
  const others = Array.from({ length: Math.max(0, size.tasks - current.length) }, () => {
    const [title, project] = random.pick(CHORES);
    const priority = random.pick([1, 2, 3, 3, 4, 4, 4, 4]);
    if (random.chance(OPEN_PERCENT)) {
      const dueDay = random.chance(60) ? day(random.integer(1, 90)) : null;
      return task(title, project, { priority, dueDay });
    }
    const completedOn = day(-random.integer(1, size.days));
    return task(title, project, { priority, dueDay: completedOn, completedOn });
  });
  await addTasksInBulk(change, [...current, ...others]);
};
