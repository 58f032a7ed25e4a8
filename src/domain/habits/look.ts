import { COLOR_NAMES, type ColorName, type IconName } from '../appearance';
import { fold } from '../text';

export interface Look {
  icon: IconName;
  color: ColorName;
}

/** English words, then Spanish. A word that ends in `-` is the beginning of one. */
const TOPICS: [IconName, ColorName, string][] = [
  ['cigarette-off', 'green', 'smok- cigar- vape vaping nicotin- tobacco weed fum- tabaco vapear'],
  ['beer', 'yellow', 'alcohol beer- wine booze sober drinking drinks cerveza- vino copas sobri-'],
  ['coffee', 'orange', 'coffee- caffeine tea latte- cafe- mate'],
  [
    'candy',
    'purple',
    'sugar- sweet- cand- snack- chocolate- dessert- soda- junk azucar dulce- chuches golosinas refresco- postre- picoteo',
  ],
  ['brain', 'purple', 'medita- mindful- breath- therapy respira- terapia'],
  ['book-open', 'blue', 'read reading book- page- bible leer lectura libro- pagina- biblia'],
  ['leaf', 'green', 'plant- garden- nature outside outdoors regar jardin huerto naturaleza'],
  ['droplet', 'teal', 'water hydrat- shower- agua hidrat- ducha-'],
  [
    'dumbbell',
    'pink',
    'gym workout- work-out exercis- train- lift- weights pushup- push-ups pullup- pull-ups squat- plank- crossfit sport- cardio gimnasio entren- ejercicio- ejercit- pesas flexiones lagartijas sentadillas abdominales deporte-',
  ],
  [
    'activity',
    'orange',
    'stretch- yoga pilates mobility posture physio- estir- movilidad postura fisio-',
  ],
  [
    'footprints',
    'green',
    'walk- run running jog- step- hik- camin- andar pase- correr trotar pasos senderismo',
  ],
  ['bike', 'teal', 'bike biking bicycl- cycl- spinning bici- ciclismo'],
  ['waves', 'blue', 'swim- surf- nadar natacion piscina alberca'],
  [
    'moon',
    'purple',
    'sleep- bedtime night- evening- nap wind-down in-bed to-bed dorm- acost- sueno noche- nocturn- siesta',
  ],
  [
    'sun',
    'yellow',
    'wake waking morning- early sun- get-up madrug- levant- despert- manana- matutin- temprano sol',
  ],
  [
    'apple',
    'red',
    'fruit- veg- salad- healthy diet protein- fruta- verdura- ensalada- sano saludable dieta',
  ],
  [
    'piggy-bank',
    'green',
    'spend- save saving- budget- money expense- eating-out takeaway- takeout gast- ahorr- presupuesto dinero comer-fuera',
  ],
  ['shopping-bag', 'pink', 'shopping buy- compra-'],
  [
    'utensils',
    'orange',
    'cook- meal- breakfast lunch dinner fast fasting cocinar comida- desayun- almuerzo cena- ayun-',
  ],
  ['pill', 'yellow', 'vitamin- pill- medic- meds supplement- creatin- pastilla- suplemento-'],
  ['smile', 'teal', 'floss- teeth brush- skin- smile diente- dental cepill- piel crema sonre-'],
  [
    'pencil',
    'purple',
    'journal- diary writ- draw- sketch- paint- blog- escrib- escritura dibuj- pintar el-diario mi-diario',
  ],
  [
    'languages',
    'blue',
    'language- english spanish french german italian japanese chinese portuguese duolingo vocab- idioma- ingles espanol frances aleman italiano japones chino portugues',
  ],
  ['music', 'yellow', 'music- guitar- piano violin drum- sing singing danc- cantar bail- bateria'],
  [
    'graduation-cap',
    'blue',
    'study- learn- homework course- flashcard- code coding estudi- aprend- deberes curso- repas- programar',
  ],
  [
    'sparkles',
    'teal',
    'clean- tidy- dishes laundry declutter- chore- the-bed my-bed make-bed limpi- orden- platos colada fregar la-cama',
  ],
  [
    'users',
    'pink',
    'call family parent- friend- mom mum dad kids llamar familia padres amig- mama papa hijos',
  ],
  [
    'smartphone',
    'gray',
    'phone screen- social instagram tiktok scroll- movil celular telefono pantalla- redes',
  ],
  ['tv', 'gray', 'tv netflix youtube tele television series'],
  ['gamepad-2', 'purple', 'game- gaming chess videojuego- jugar ajedrez'],
  ['paw-print', 'orange', 'dog- cat cats pet pets perr- gato- gata- mascota-'],
  ['heart-pulse', 'red', 'weigh blood health pesarme pesarse tension salud'],
  ['star', 'yellow', 'gratitude grateful pray- affirm- agradec- gratitud orar rezar oracion'],
  ['briefcase', 'blue', 'work focus email- inbox plan planning trabaj- correo- planear planific-'],
];

const BRIGHT_COLORS = COLOR_NAMES.filter((color) => color !== 'gray');

/** The first topic that the name speaks of. Any other name gets a colour of its own, always the same. */
export function lookOf(name: string): Look {
  const words = `-${fold(name).replace(/[^a-z0-9]+/g, '-')}-`;
  const isNamed = (word: string): boolean =>
    words.includes(word.endsWith('-') ? `-${word.slice(0, -1)}` : `-${word}-`);
  const [icon, color] = TOPICS.find(([, , all]) => all.split(' ').some(isNamed)) ?? [];
  // Only the first letters count, so that the colour settles while the name is typed.
  const sum = [...fold(name.trim())]
    .slice(0, 3)
    .reduce((all, letter) => all + letter.charCodeAt(0), 0);
  return {
    icon: icon ?? 'target',
    color: color ?? BRIGHT_COLORS[sum % BRIGHT_COLORS.length] ?? 'orange',
  };
}
