import type { Language } from '../settings';
import type { Equipment, Exercise, LibraryExercise, Measure, Muscle } from './exercise';

/** Records hold the id, so it must never change. The names may. */
type Line = [id: string, en: string, es: string, Equipment, Measure, aliases?: string];

// oxfmt-ignore
const LINES: Record<Muscle, Line[]> = {
  chest: [
    ['bench-press', 'Bench press', 'Press de banca', 'barbell', 'weight', 'bench, flat bench, flat bench press, banca, press plano'],
    ['dumbbell-bench-press', 'Dumbbell bench press', 'Press de banca con mancuernas', 'dumbbell', 'weight', 'dumbbell bench, dumbbell chest press, press plano mancuernas'],
    ['incline-bench-press', 'Incline bench press', 'Press inclinado', 'barbell', 'weight', 'incline bench, incline press, press banca inclinado'],
    ['incline-dumbbell-press', 'Incline dumbbell press', 'Press inclinado con mancuernas', 'dumbbell', 'weight', 'incline dumbbell bench press, press banca inclinado mancuernas'],
    ['decline-bench-press', 'Decline bench press', 'Press declinado', 'barbell', 'weight', 'decline bench, press banca declinado'],
    ['smith-machine-bench-press', 'Smith machine bench press', 'Press de banca en máquina Smith', 'machine', 'weight', 'smith bench, press banca smith'],
    ['chest-press', 'Chest press', 'Press de pecho en máquina', 'machine', 'weight', 'press pecho'],
    ['incline-chest-press', 'Incline chest press', 'Press inclinado en máquina', 'machine', 'weight'],
    ['dumbbell-fly', 'Dumbbell fly', 'Aperturas con mancuernas', 'dumbbell', 'weight', 'fly, chest fly, aperturas'],
    ['cable-crossover', 'Cable crossover', 'Cruce de poleas', 'cable', 'weight', 'cable fly, cable fly crossover, cable chest fly, aperturas polea'],
    ['pec-deck', 'Pec deck', 'Aperturas en máquina', 'machine', 'weight', 'machine chest fly, butterfly, butterfly pec deck, contractora'],
    ['push-up', 'Push-up', 'Flexiones', 'none', 'bodyweight', 'press up, lagartijas, flexiones brazos'],
    ['dip', 'Dip', 'Fondos en paralelas', 'none', 'bodyweight', 'chest dip, triceps dip, fondos'],
    ['assisted-dip', 'Assisted dip', 'Fondos asistidos', 'machine', 'assisted', 'assisted chest dip, assisted triceps dip'],
    ['dumbbell-pullover', 'Dumbbell pullover', 'Pullover con mancuerna', 'dumbbell', 'weight', 'pullover'],
  ],
  back: [
    ['deadlift', 'Deadlift', 'Peso muerto', 'barbell', 'weight', 'dead, dl, conventional deadlift'],
    ['sumo-deadlift', 'Sumo deadlift', 'Peso muerto sumo', 'barbell', 'weight'],
    ['trap-bar-deadlift', 'Trap bar deadlift', 'Peso muerto con barra hexagonal', 'barbell', 'weight', 'hex bar deadlift'],
    ['rack-pull', 'Rack pull', 'Peso muerto parcial', 'barbell', 'weight'],
    ['pull-up', 'Pull-up', 'Dominadas', 'none', 'bodyweight'],
    ['chin-up', 'Chin-up', 'Dominadas supinas', 'none', 'bodyweight', 'chins'],
    ['assisted-pull-up', 'Assisted pull-up', 'Dominadas asistidas', 'machine', 'assisted'],
    ['lat-pulldown', 'Lat pulldown', 'Jalón al pecho', 'cable', 'weight', 'pulldown, jalón'],
    ['machine-lat-pulldown', 'Machine lat pulldown', 'Jalón en máquina', 'machine', 'weight', 'jalón pecho máquina'],
    ['straight-arm-pulldown', 'Straight-arm pulldown', 'Jalón con brazos rectos', 'cable', 'weight', 'straight arm lat pulldown'],
    ['barbell-row', 'Barbell row', 'Remo con barra', 'barbell', 'weight', 'row, bent over row, remo, remo inclinado'],
    ['pendlay-row', 'Pendlay row', 'Remo Pendlay', 'barbell', 'weight'],
    ['dumbbell-row', 'Dumbbell row', 'Remo con mancuerna', 'dumbbell', 'weight', 'one arm row, single arm row, bent over one arm row, bent over dumbbell row'],
    ['seated-cable-row', 'Seated cable row', 'Remo sentado en polea', 'cable', 'weight', 'seated row, cable row, remo polea, remo sentado'],
    ['machine-row', 'Machine row', 'Remo en máquina', 'machine', 'weight', 'seated machine row, iso lateral row'],
    ['t-bar-row', 'T-bar row', 'Remo en T', 'barbell', 'weight'],
    ['inverted-row', 'Inverted row', 'Remo invertido', 'none', 'bodyweight'],
    ['back-extension', 'Back extension', 'Hiperextensiones', 'none', 'bodyweight', 'hyperextension, back extension hyperextension, extensión lumbar'],
    ['barbell-shrug', 'Barbell shrug', 'Encogimientos con barra', 'barbell', 'weight', 'shrug, encogimientos'],
    ['dumbbell-shrug', 'Dumbbell shrug', 'Encogimientos con mancuernas', 'dumbbell', 'weight'],
  ],
  shoulders: [
    ['overhead-press', 'Overhead press', 'Press militar', 'barbell', 'weight', 'ohp, military press, strict press, shoulder press, press hombros, militar'],
    ['dumbbell-shoulder-press', 'Dumbbell shoulder press', 'Press de hombros con mancuernas', 'dumbbell', 'weight', 'dumbbell overhead press, seated dumbbell overhead press, press militar mancuernas'],
    ['machine-shoulder-press', 'Machine shoulder press', 'Press de hombros en máquina', 'machine', 'weight', 'seated machine shoulder press'],
    ['arnold-press', 'Arnold press', 'Press Arnold', 'dumbbell', 'weight'],
    ['push-press', 'Push press', 'Press con impulso', 'barbell', 'weight'],
    ['lateral-raise', 'Lateral raise', 'Elevaciones laterales', 'dumbbell', 'weight', 'side raise, laterals, vuelos laterales'],
    ['cable-lateral-raise', 'Cable lateral raise', 'Elevaciones laterales en polea', 'cable', 'weight'],
    ['front-raise', 'Front raise', 'Elevaciones frontales', 'dumbbell', 'weight'],
    ['reverse-fly', 'Reverse fly', 'Pájaros', 'dumbbell', 'weight', 'rear delt fly, rear delt reverse fly, vuelos posteriores'],
    ['machine-reverse-fly', 'Machine reverse fly', 'Pájaros en máquina', 'machine', 'weight', 'reverse pec deck, machine rear delt reverse fly'],
    ['face-pull', 'Face pull', 'Jalón a la cara', 'cable', 'weight'],
    ['upright-row', 'Upright row', 'Remo al mentón', 'barbell', 'weight'],
  ],
  arms: [
    ['dumbbell-curl', 'Dumbbell curl', 'Curl de bíceps con mancuernas', 'dumbbell', 'weight', 'curl, biceps curl, curl mancuernas'],
    ['barbell-curl', 'Barbell curl', 'Curl de bíceps con barra', 'barbell', 'weight', 'barbell biceps curl, curl barra'],
    ['ez-bar-curl', 'EZ bar curl', 'Curl con barra Z', 'barbell', 'weight', 'ez bar biceps curl'],
    ['cable-curl', 'Cable curl', 'Curl de bíceps en polea', 'cable', 'weight', 'cable biceps curl, curl polea'],
    ['hammer-curl', 'Hammer curl', 'Curl martillo', 'dumbbell', 'weight'],
    ['preacher-curl', 'Preacher curl', 'Curl predicador', 'barbell', 'weight', 'curl scott'],
    ['incline-curl', 'Incline curl', 'Curl inclinado', 'dumbbell', 'weight', 'seated incline curl'],
    ['concentration-curl', 'Concentration curl', 'Curl concentrado', 'dumbbell', 'weight'],
    ['wrist-curl', 'Wrist curl', 'Curl de muñeca', 'barbell', 'weight'],
    ['triceps-pushdown', 'Triceps pushdown', 'Extensión de tríceps en polea', 'cable', 'weight', 'pushdown, triceps pressdown, cable triceps extension, triceps pushdown cable straight bar, jalón tríceps'],
    ['rope-pushdown', 'Rope pushdown', 'Extensión de tríceps con cuerda', 'cable', 'weight', 'triceps rope pushdown'],
    ['overhead-triceps-extension', 'Overhead triceps extension', 'Extensión de tríceps sobre la cabeza', 'dumbbell', 'weight', 'triceps extension, extensión tríceps'],
    ['skull-crusher', 'Skull crusher', 'Press francés', 'barbell', 'weight', 'lying triceps extension, rompecráneos'],
    ['close-grip-bench-press', 'Close-grip bench press', 'Press de banca con agarre cerrado', 'barbell', 'weight', 'close grip bench, press cerrado'],
    ['triceps-kickback', 'Triceps kickback', 'Patada de tríceps', 'dumbbell', 'weight'],
    ['bench-dip', 'Bench dip', 'Fondos en banco', 'none', 'bodyweight'],
  ],
  legs: [
    ['squat', 'Squat', 'Sentadilla', 'barbell', 'weight', 'back squat, sentadilla trasera'],
    ['front-squat', 'Front squat', 'Sentadilla frontal', 'barbell', 'weight'],
    ['goblet-squat', 'Goblet squat', 'Sentadilla goblet', 'kettlebell', 'weight', 'dumbbell goblet squat, sentadilla copa'],
    ['dumbbell-squat', 'Dumbbell squat', 'Sentadilla con mancuernas', 'dumbbell', 'weight'],
    ['smith-machine-squat', 'Smith machine squat', 'Sentadilla en máquina Smith', 'machine', 'weight', 'smith squat, sentadilla smith'],
    ['hack-squat', 'Hack squat', 'Sentadilla hack', 'machine', 'weight'],
    ['bodyweight-squat', 'Bodyweight squat', 'Sentadilla sin peso', 'none', 'bodyweight', 'air squat'],
    ['bulgarian-split-squat', 'Bulgarian split squat', 'Sentadilla búlgara', 'dumbbell', 'weight', 'bulgarians, búlgaras'],
    ['leg-press', 'Leg press', 'Prensa de piernas', 'machine', 'weight', 'prensa'],
    ['lunge', 'Lunge', 'Zancadas', 'dumbbell', 'weight', 'desplantes, estocadas'],
    ['walking-lunge', 'Walking lunge', 'Zancadas caminando', 'dumbbell', 'weight'],
    ['step-up', 'Step-up', 'Subida al cajón', 'dumbbell', 'weight'],
    ['romanian-deadlift', 'Romanian deadlift', 'Peso muerto rumano', 'barbell', 'weight', 'rdl, rumano'],
    ['dumbbell-romanian-deadlift', 'Dumbbell Romanian deadlift', 'Peso muerto rumano con mancuernas', 'dumbbell', 'weight', 'dumbbell rdl'],
    ['good-morning', 'Good morning', 'Buenos días', 'barbell', 'weight'],
    ['leg-extension', 'Leg extension', 'Extensión de cuádriceps', 'machine', 'weight', 'extensión piernas'],
    ['lying-leg-curl', 'Lying leg curl', 'Curl femoral tumbado', 'machine', 'weight', 'leg curl, hamstring curl, curl femoral, curl femoral acostado'],
    ['seated-leg-curl', 'Seated leg curl', 'Curl femoral sentado', 'machine', 'weight'],
    ['hip-thrust', 'Hip thrust', 'Empuje de cadera', 'barbell', 'weight'],
    ['glute-bridge', 'Glute bridge', 'Puente de glúteos', 'none', 'bodyweight'],
    ['glute-kickback', 'Glute kickback', 'Patada de glúteo', 'machine', 'weight'],
    ['hip-abduction', 'Hip abduction', 'Abductores en máquina', 'machine', 'weight', 'hip abductor, abductores'],
    ['hip-adduction', 'Hip adduction', 'Aductores en máquina', 'machine', 'weight', 'hip adductor, aductores'],
    ['standing-calf-raise', 'Standing calf raise', 'Elevación de talones de pie', 'machine', 'weight', 'calf raise, elevación talones, gemelos, pantorrillas'],
    ['seated-calf-raise', 'Seated calf raise', 'Elevación de talones sentado', 'machine', 'weight'],
    ['calf-press', 'Calf press', 'Elevación de talones en prensa', 'machine', 'weight', 'calf press on leg press, calf press on seated leg press'],
    ['box-jump', 'Box jump', 'Salto al cajón', 'none', 'bodyweight'],
    ['wall-sit', 'Wall sit', 'Sentadilla isométrica', 'none', 'time'],
  ],
  core: [
    ['plank', 'Plank', 'Plancha', 'none', 'time'],
    ['side-plank', 'Side plank', 'Plancha lateral', 'none', 'time'],
    ['crunch', 'Crunch', 'Abdominales', 'none', 'bodyweight', 'abs'],
    ['cable-crunch', 'Cable crunch', 'Abdominales en polea', 'cable', 'weight'],
    ['sit-up', 'Sit-up', 'Abdominales completos', 'none', 'bodyweight'],
    ['hanging-leg-raise', 'Hanging leg raise', 'Elevación de piernas en barra', 'none', 'bodyweight'],
    ['lying-leg-raise', 'Lying leg raise', 'Elevación de piernas', 'none', 'bodyweight', 'leg raise'],
    ['russian-twist', 'Russian twist', 'Giro ruso', 'none', 'bodyweight'],
    ['ab-wheel', 'Ab wheel', 'Rueda abdominal', 'none', 'bodyweight', 'ab rollout'],
  ],
  cardio: [
    ['running', 'Running', 'Correr', 'none', 'distance', 'run, ran, jog, jogging, corrí, carrera, trotar'],
    ['treadmill', 'Treadmill', 'Cinta de correr', 'none', 'distance', 'running treadmill, cinta, caminadora'],
    ['walking', 'Walking', 'Caminar', 'none', 'distance', 'walk, walked, caminé, caminata, andar'],
    ['hiking', 'Hiking', 'Senderismo', 'none', 'distance', 'hike, hiked'],
    ['cycling', 'Cycling', 'Ciclismo', 'none', 'distance', 'bike, biked, cycled, ride, bici, bicicleta'],
    ['indoor-cycling', 'Indoor cycling', 'Bicicleta estática', 'none', 'distance', 'spinning, stationary bike, bicicleta fija'],
    ['swimming', 'Swimming', 'Natación', 'none', 'distance', 'swim, swam, nadar, nadé'],
    ['rowing-machine', 'Rowing machine', 'Remoergómetro', 'none', 'distance', 'rowing, rowed, erg'],
    ['elliptical', 'Elliptical', 'Elíptica', 'machine', 'distance', 'elliptical trainer'],
    ['stair-climber', 'Stair climber', 'Escaladora', 'machine', 'time', 'stair machine'],
    ['jump-rope', 'Jump rope', 'Saltar la cuerda', 'none', 'time', 'skipping, comba'],
    ['burpee', 'Burpee', 'Burpees', 'none', 'bodyweight'],
  ],
  other: [
    ['kettlebell-swing', 'Kettlebell swing', 'Swing con pesa rusa', 'kettlebell', 'weight', 'swing'],
    ['power-clean', 'Power clean', 'Cargada de potencia', 'barbell', 'weight'],
    ['clean-and-jerk', 'Clean and jerk', 'Dos tiempos', 'barbell', 'weight', 'envión'],
    ['snatch', 'Snatch', 'Arrancada', 'barbell', 'weight', 'arranque'],
    ['farmers-walk', 'Farmer’s walk', 'Paseo del granjero', 'dumbbell', 'carry', 'farmer carry, farmer walk'],
    ['yoga', 'Yoga', 'Yoga', 'none', 'time'],
    ['stretching', 'Stretching', 'Estiramientos', 'none', 'time', 'stretch'],
  ],
};

export const LIBRARY: LibraryExercise[] = Object.entries(LINES).flatMap(([muscle, lines]) =>
  lines.map(([id, en, es, equipment, measure, aliases]) => ({
    id,
    names: { en, es },
    aliases: aliases?.split(', ') ?? [],
    equipment,
    muscle: muscle as Muscle,
    measure,
  })),
);

export function hasBarbell(id: string): boolean {
  return LIBRARY.some((exercise) => exercise.id === id && exercise.equipment === 'barbell');
}

/** The exercise that a name means when nothing was lifted. */
export function withoutEquipment(id: string): string {
  return id === 'squat' ? 'bodyweight-squat' : id;
}

export function libraryIn(language: Language): Exercise[] {
  return LIBRARY.map(({ id, names, muscle, measure }) => ({
    id,
    name: names[language],
    muscle,
    measure,
    custom: false,
  }));
}
