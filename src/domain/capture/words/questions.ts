import type { PhraseList } from '../phrases';

export type Topic =
  | 'spent'
  | 'earned'
  | 'budget-left'
  | 'balance'
  | 'afford'
  | 'owed'
  | 'agenda'
  | 'streak'
  | 'best';

// These are tested against a line's words, in lower case and without accents or punctuation.

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`(?:^| )(?:${patterns.join('|')})(?: |$)`);
}

/** How a question, or a request to be told, opens. */
export const OPENS_QUESTION = new RegExp(
  `^(?:(?:hey|so|ok|okay|and|um|please|oye|y|che|a ver|bueno) )*(?:${[
    'how|hows|what|whats|whatre|when|whens|where|wheres|who|whos|which|anything|any|am i|is|are|does|do (?:i|we)|should i',
    '(?:did|have|will|would) (?:i|we)|has|would|will|can|could|(?:would|will) you|show|(?:tell|read) me|let me (?:know|see)',
    'i (?:want|need|would like) to (?:know|see)|id like to (?:know|see)',
    '(?:a |con |de |en |(?:desde )?hace )?cuant[oa]s?|desde cuando|cual(?:es)?|quien(?:es)?|en que|a quien|como (?:voy|va|van|vamos|estan?|estoy|andan?|ando|viene|pinta)|dime|decime|cuando (?:me |se )?(?:vence|toca|tengo|es)|hay algo',
    'que (?:tant[oa]|se|he|hemos|planes|citas|gastos|compre|tengo|tenemos|hay|me|tareas|pendientes|cosas|facturas|recibos|debo|vencen?|toca|pagos|gaste|saldo)|muestrame|mostrame|ensename',
    '(?:quiero|necesito|quisiera) (?:saber|ver)|(?:si )?(?:me|nos) (?:alcanza[a-z]*|llega para|da para)|(?:me |nos )?(?:lo )?(?:puedo|podemos|podria)',
    'tengo (?:algo|suficiente|bastante)',
  ].join('|')})(?: |$)`,
);

const SOMEONE_SPENDS = '(?:you|he|she|they|people|americans|average|should|government)';

/** Asks for advice, or about the world, in the words of a topic. */
export const ASKS_ELSEWHERE = anyOf(
  `(?:do|does|did|would|can) ${SOMEONE_SPENDS}(?: [a-z]+)? (?:spend|earn|make|owe)|should i`,
  'how (?:do|can|to|would) (?:i |you )?(?!spend)[a-z]+|como (?:se|puedo|hago)',
  'world|weather|recipe|points|miles|gift card|credit (?:score|limit)|interest rate|vacation days|pto|days off',
  'time(?! (?:for|on|in))|calories|mundial|del mundo|clima|receta',
);

/** The first that fits is the topic. */
export const TOPICS: [Topic, RegExp][] = [
  ['streak', anyOf('streaks?|in a row|rachas?|dias seguidos|al hilo|consecutive days')],
  [
    'best',
    anyOf(
      '^(?:best|fastest|heaviest|longest)|(?:my|personal) (?:all time |current )?(?:bests?|records?|max|heaviest|fastest|quickest|farthest|furthest|longest|top)|prs?|pbs?|1 ?rm|one rep max',
      '(?:most|heaviest|fastest|furthest|longest)(?: weight)? (?:i|ive)(?: have)?(?: ever)? (?!spent|paid|earned)[a-z]+|how much can i (?:bench|squat|deadlift|lift|press)',
      '(?:mi|mis) (?:mejor(?:es)?|records?|marcas?|maxim[oa]|rm)|records? (?:personal|de|en)|mejor marca|lo (?:mas|maximo) que he (?:levantado|corrido|hecho)',
    ),
  ],
  [
    'afford',
    anyOf(
      '(?:can|could) (?:i|we) (?:still |really )?(?:afford|spend|buy|swing)|(?:i|we) can afford',
      '(?:do|will|would) (?:i|we) have (?:enough|the money)|is there enough|able to afford|is it (?:ok|okay|safe) to (?:spend|buy)',
      '^(?:is|would) .* (?:ok|okay|affordable|too much|doable|within (?:my )?budget|fit (?:in )?(?:my|the) budget)|room (?:in (?:my|the) budget )?for',
      'to spare|sobran?|alcanza[a-z]*|(?:me|nos) (?:llega|da para|da el dinero|da la plata)',
      '(?:puedo|podemos|podria) (?:permitir|gastar|comprar|pagar|dar el lujo|darme el lujo|darnos el lujo)(?:me|nos)?',
      '(?:tengo|tenemos)(?: suficiente| bastante)?(?: dinero| plata| lana)? para',
    ),
  ],
  [
    'owed',
    anyOf(
      'owes?|owed|owing|(?:are|am) (?:we|i) (?:even|square)|deb(?:o|e|en|emos|iendo|ia)(?! (?:hacer|pagar))|deudas?|a mano',
      '(?:pa(?:y|id) (?:me|[a-z]+) back|repaid?|settled? up|debts?)|ya (?:me pago|le pague)|(?:me|le) (?:devolvio|devolvi|ha devuelto)',
    ),
  ],
  [
    'budget-left',
    anyOf(
      'budgets?|presupuestos?|safe to spend|(?:left|remaining|remains|leftover)(?: over)? (?:for|to|on|in|this|until|till)|(?:left|remaining)$',
      '(?:can|could) (?:i|we) (?:still )?spend|overspen[dt](?:ing)?',
      'how (?:am i|are we) doing (?:on|with)|on track (?:for|with|on)|como (?:voy|vamos|ando) (?:con|en|de)',
      'quedan?(?! por hacer| pendiente)|sobra|margen|restan?|(?:falta|faltan) (?:por|para) gastar|cuanto(?: mas)? (?:puedo|podemos) gastar|disponible para',
    ),
  ],
  [
    'earned',
    anyOf(
      'earn(?:ed|t|ings)?|income|salary|(?:much|money|what)(?: money)? (?:did|do|have) (?:i|we) (?:make|made|receive|received|bring in|get paid|get from)',
      '(?:i|ive|we) made|(?:was|have) i (?:been )?paid|(?:came|come) in|(?:pay|paid) me',
      'gan(?:e|ado|amos|o)|cobr(?:e|ado|amos)|ingres(?:e|ado|os)|recibi(?:do)?|facture|me (?:pagaron|han pagado|pago|entro|ha entrado|depositaron)|entro',
    ),
  ],
  [
    'spent',
    anyOf(
      'spen(?:d|t|ding)|expenses?|expenditures?|(?:did|have|do) (?:i|we) (?:pay|paid|blow|blown|drop|charge|put on)|(?:ive|i|we) paid|cost (?:me|us)',
      'where (?:did|does|has|is)(?: all)? (?:my|our|the) money|(?:go|went|gone) (?:on|to|toward|towards)|how much(?: money)? (?:on|for|at)',
      '^(?:whats |what is |what was )?(?:the |my )?total (?:for|on|at|de|en)|(?:how much|what) (?:was|were|did) .* (?:bill|cost|come to)',
      'gast(?:e|ado|amos|os?|ando|ada)|pag(?:ue|ado|amos)|(?:se (?:me|nos)|cuanto se) (?:fue|va|fueron|ha ido)|(?:me|nos) (?:costo|ha costado|salio|cobraron)|cuanto (?:en|llevo(?! ahorrado| sin| [a-z]+ndo)|va en)',
    ),
  ],
  [
    'balance',
    anyOf(
      'balances?|net worth|account total|how much(?: money| cash)? (?:do|have) (?:i|we) (?:currently |still )?(?:have|got)|(?:i|we) have (?:in|on|saved)(?! (?:today|tomorrow|my (?:list|calendar)))',
      'how much(?: money| cash)? (?:is|s)(?: there| currently| available)? (?:in|on)|(?:money|cash|funds) (?:is |are )?(?:in|available)|how much (?:money )?in',
      'saldos?|cuant[oa](?: dinero| plata| efectivo| lana)? (?:tengo|tenemos|hay|traigo)',
    ),
  ],
  [
    'agenda',
    anyOf(
      '(?:whats|what is|what are|anything|tasks?|bills?|things?)(?: is| are)? (?:due|overdue|planned|scheduled|coming up|next|left to do|on (?:for|today|tomorrow|this|next|[a-z]+day|my plate))',
      '(?:what|anything|tasks|bills) (?:do|have) (?:i|we) (?:have|need|got)|what am i (?:doing|supposed to do)|do (?:i|we) have (?:any|anything|something|plans)',
      '(?:my|todays|tomorrows) (?:day|week|schedule|agenda|calendar|plans?|tasks|to ?dos?|list|reminders)|to ?do list|am i (?:free|busy)|agenda',
      'que (?:tareas |pendientes |pagos |cosas |facturas |recibos )?(?:tengo|tenemos|hay (?:para|que|hoy|manana)|me toca|toca|(?:se |me )?vencen?|se viene|debo (?:hacer|pagar)|me (?:falta|queda) (?:por hacer|pendiente))',
      'tengo algo|mis (?:tareas|pendientes|planes)|(?:tareas|pendientes) (?:de|para)',
    ),
  ],
];

/** Weaker signs, which count only in a plain question that also names something of the topic's. */
export const HINTS = {
  afford: anyOf(
    '(?:should|can|could|may) (?:i|we) (?:get|buy|book|spend|pay|order|take|go)|if (?:i|we) (?:buy|get|book|spend|pay)|si (?:compro|gasto|pago)|money for|enough|my budget|broke|puedo|podemos|deberia|conviene|presupuesto',
  ),
  best: anyOf(
    'how (?:heavy|far|fast|much)|[a-z]{2,}est|most|max(?:imum)?|records?|cuanto|mas (?:larg|rapid|pesad|lejos|peso|alt)[a-z]*|mejor|maxim[oa]',
  ),
  streak: anyOf(
    'how (?:long|many days|consistent|often)|straight|hows|how (?:is|am)|kept|cuant(?:os dias|o tiempo|o llevo)|hace cuanto|desde cuando|llevo|como (?:voy|va)',
  ),
  owed: anyOf(
    '(?:i|we) (?:lend|lent|loan|loaned|borrow|borrowed)|(?:lend|lent|loan|loaned) me|from me|(?:i|we) stand with|(?:even|square|balance) with',
    'preste|prestado|me presto|(?:cuentas|saldo|estoy) con',
  ),
  balance: anyOf(
    '(?:i|we|ive) (?:got )?saved|am i worth|my (?:money|accounts)|ahorrado|dinero cuento|mis cuentas|mi dinero|patrimonio',
  ),
  spent: anyOf(
    '(?:what|much)(?: money)? (?:did|have) (?:i|we) (?:buy|bought|give|given|send|sent|waste|wasted|shell out|use|used|donate|donated|tip)',
    '(?:was|were) i (?:charged|billed)|my (?:purchases|transactions|payments)|(?:que|cuanto)(?: le| les)? (?:he comprado|compre|di|he dado|mande|envie)|mis (?:compras|movimientos)',
  ),
  agenda: anyOf(
    'due|happening|going on|planned|coming|lined up|ahead|in store|should i do|(?:have|need|got) to (?:do|pay)|appointments?|meetings?|bills|tasks|reminders',
    'vencen?|vienen?|planes|citas|pagos|tareas|pendientes?|hay algo|por hacer|que hago|toca',
  ),
} satisfies Partial<Record<Topic, RegExp>>;

/** With an account's name, these ask what it holds. */
export const ASKS_STATE =
  /^(how much|hows|how is|whats (in|on)|what is (in|on)|what does .* (have|hold)|cuant|como (esta|va|anda)|do i have enough)/;

/** With no question word, only these say that something is asked for: "food spending last month". */
export const NAMES_TOPIC = anyOf(
  'total (?:spent|earned)|spending|expenses|earnings|income|streaks?|balances?|budget|agenda|schedule$|prs?|personal (?:bests?|records?)|safe to spend|my (?:best|tasks)',
  'gastos|ingresos|rachas?|saldos?|presupuesto|mis? (?:records?|mejor marca|tareas|pendientes)|how much|cuanto',
);

/** Words that frame a question, and so name nothing that it is about. */
export const FRAME_WORDS: PhraseList = `how, hows, much, many, long, what, whats, when, where, who, whom, which, is, are, am, was, were, been, be, s, do, does, did,
  has, have, had, got, get, can, could, would, will, you, tell, show, give, let, know, see, check, want, need, like, id, im, there, any, anything, anyone, anybody,
  everyone, everything, things, stuff, amount, total, overall, sum, far, still, current(ly|), recent(ly|), lately, ever, more, too, lot, enough, exactly, us, if, whether,
  going, go, gone, went, doing, looking, look, that, spen(d|t|ding), expense(s|), expenditure(s|), pay, paid, cost, blow, blown, buying, purchases, history,
  earn(ed|t|ings|), income, make, made, receive(d|), bring, came, come, left, remaining, remains, budget(s|), safe, available, balance(s|), funds, category,
  owe(s|d|), owing, even, square, streak(s|), row, days, consecutive, best(s|), record(s|), personal, max, heaviest, fastest, longest, top, most, weight, time, pr(s|), pb(s|), rm, rep, one,
  lift(ed|), habit(s|), sig(o|ue), debi(endo|a), since, desde, stand, lend, lent, loan(ed|), borrow(ed|), prest(e|o|ado), cuentas, estan, bought, buy, given, compr(e|ado), straight, heavy, room, margen, falta, biggest, under, back, yet, repa(y|id), settle(d|), debt(s|), kept, keep(ing|), track, drop(ped|), date, bill, tant(o|a), devolvi(o|), devuelto, salio, ando, cuant(o|a)(s|), cual(es|), que, quien(es|), como, es, son, fue, esta, va(n|), voy, vamos, llevo, llevamos, tengo, tenemos, hay, ha, han, ido,
  dime, decime, muestrame, mostrame, quiero, saber, ver, puedo, podemos, gast(e|ado|amos|o|os|ando|ar), pag(ue|ado|amos|aron|o), costo, costado,
  gan(e|ado|amos|o), cobr(e|ado|amos), ingres(e|ado|os), recibi(do|), entro, entrado, queda(n|), sobra, presupuesto(s|), disponible, saldo(s|), actual,
  deb(o|e|en|emos), deuda(s|), racha(s|), dias, seguidos, mejor(es|), marca(s|), maxim(o|a), tiempo, levantado, hecho, hasta, habito(s|), categoria`;

export const OF_ALL_TIME = anyOf(
  'ever|all time|in total|altogether|en total|desde siempre|en mi vida',
);
