import type { PhraseList } from '../phrases';

/**
 * What a line between the user and someone else can say, with `who` for the name and `sum` for the
 * amount. `out` and `in` are money handed over, and `owing` is a cost that the other paid.
 */
export interface LendingWords {
  out: PhraseList;
  in: PhraseList;
  owing: PhraseList;
  /** These settle a debt where there is one, and are otherwise spending or income. */
  outIfOwing: PhraseList;
  inIfOwed: PhraseList;
  /** In whichever direction the debt lies. With no sum, all of it. */
  settled: PhraseList;
}

const GAVE_WORDS = 'paid|gave|sent|venmoed|zelled|transferred|wired';
const GAVE = `(${GAVE_WORDS})`;
const LENT = '(lent|lend|loaned|leant|spotted|fronted|advanced)';

const EN: LendingWords = {
  out: `${LENT} who sum, ${LENT} sum to who, (gave|made) who (a loan of sum|a sum loan), (covered|spotted|fronted) sum for who,
    (${GAVE_WORDS}|repaid) (back|) the sum (that|) i (owed|owe) (to|) who, (${GAVE_WORDS}|repaid) (back|) the sum (that|) i borrowed from who, loan (of|) sum to who, who borrowed sum (from me|off me|),
    ${GAVE} who (back sum|sum back), (${GAVE_WORDS}|repaid) who (back|) (his|her|their|the) sum back, ${GAVE} who back (his|her|their|the) sum, ${GAVE} (back sum|sum back) to who, (paid|pay) back who sum, (repaid|reimbursed) who sum,
    (repaid|returned) sum to who, ${GAVE} who (back|) (the|) sum (that|) i (owed|owe|borrowed) (him|her|them|), who (now|) owes me sum,
    (settled|squared) (up|) with who (and|) (i|) ${GAVE} (him|her|them) sum`,
  in: `(borrowed|borrow) sum (from|off) who, who ${LENT} me sum, got a loan of sum from who, who ${GAVE} (me|) back (the|my|) sum,
    who ${GAVE} me (the|my|) sum back, who (repaid|reimbursed|returned) (me|) (the|my|) sum, (got|received) (my|the|) sum back from who,
    (got|received|was) (paid|) back sum (from|by) who, who ${GAVE} me (back|) (the|) sum (that|) (he|she|they) (owed|owes|borrowed) (me|),
    who (${GAVE_WORDS}|repaid|returned) (me|) (back|) (the|) sum (that|) i (lent|loaned) (him|her|them|)`,
  owing: `(i|) owe who sum, (i|) owe sum to who, who (paid|covered) sum for me`,
  outIfOwing: `${GAVE} who sum, ${GAVE} sum to who`,
  inIfOwed: `who ${GAVE} me sum, (got|received) sum from who`,
  settled: `(settled|squared|settle) (up|) with who (sum|for sum|), (settled|squared) (up|) sum with who, who settled (up|) (sum|),
    (paid|repaid) who back (in full|), who (paid|repaid) me back (in full|)`,
};

const GAVE_ES =
  '(pague|he pagado|di|he dado|pase|mande|envie|transferi|deposite|abone|yapee|hice un bizum de)';
const GOT_ES =
  '(pago|ha pagado|dio|ha dado|paso|mando|envio|transfirio|deposito|abono|yapeo|hizo un bizum de)';
const LENT_ES = '(preste|he prestado|prestamos|fie|adelante)';
const RETURNED = '(devolvi|he devuelto|regrese|reembolse|repuse)';
const GOT_BACK = '(devolvio|ha devuelto|regreso|reembolso|repuso)';

const ES: LendingWords = {
  out: `(le|) ${LENT_ES} sum a who, (le|) ${LENT_ES} a who sum, a who le ${LENT_ES} sum, prestamo (de|) sum a who, prestamo a who (de|) sum,
    (le|) ${RETURNED} (los|) sum (que le debia|) a who, (le|) ${RETURNED} a who (los|sus|) sum (que le debia|que me presto|),
    (le|) ${GAVE_ES} a who (los|) sum que (le debia|le debo|me presto), (le|) ${GAVE_ES} (los|) sum que (le debia|le debo) a who,
    (le|) ${GAVE_ES} sum a who (de lo|) que le debia, who me debe sum, me debe sum who, who me pidio (prestado|prestados) sum, who me pidio sum prestados`,
  in: `who me (presto|ha prestado|fio|adelanto) sum, me (presto|ha prestado) (who sum|sum who), (le|) (pedi|he pedido) (prestado|prestados) sum a who,
    (le|) (pedi|he pedido) sum (prestado|prestados) a who, who (ya|) me ${GOT_BACK} (los|mis|) sum (que me debia|que le preste|), me ${GOT_BACK} (who sum|sum who),
    who (ya|) me (pago|devolvio) lo que me debia sum, who (ya|) me ${GOT_ES} (los|) sum (de lo|de los|) que (me debia|me debe|le preste)`,
  owing:
    '(le|) debo sum a who, (le|) debo a who sum, a who le debo sum, who (pago|puso) sum por mi',
  outIfOwing: `(le|) ${GAVE_ES} sum a who, (le|) ${GAVE_ES} a who sum`,
  inIfOwed: `who (ya|) me ${GOT_ES} (los|) sum, me ${GOT_ES} (who sum|sum who), (recibi|cobre) sum de who`,
  settled: `(salde|liquide|arregle|ajuste|he saldado) (cuentas|la deuda|mi deuda|) con who (sum|por sum|), (salde|liquide) sum con who,
    (quede|quedamos|estoy) (a mano|en paz) con who, who (ya|) me (pago|devolvio) (todo|lo que me debia), le (pague|devolvi) a who (todo|lo que le debia)`,
};

export const LENDING_WORDS = [EN, ES];
