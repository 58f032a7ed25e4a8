import type { PhraseList } from '../phrases';

/** What banks write before the name of whoever was paid: how, with what, and through whom. */
export const BEFORE_PAYEE: PhraseList = `pos, eftpos, merchandise, purchase, purchase authorized on, authorized on, checkcard, chkcard, check card, (debit|credit|visa|mc) (card|debit|purchase|payment), debit, dbt, crd, visa, vis, mastercard, maestro,
  card (payment|purchase|transaction|ending|), contactless, recurring, automatic, preauthorized, ach (credit|debit|), direct (debit|deposit|credit|dep), dd, bgc, fpi, fpo, standing order, faster payment(s|), (bill|online|mobile|miscellaneous|) payment(s|), bank (credit|giro credit),
  (online|bank|wire|internal|) transfer, tfr, xfer, trf, zelle, venmo, bizum, spei, pix, sepa, tef, sent, received, refund, return, to, from, at, for, ref, apple pay, google pay, sq, apl, tst, sp, pp, paypal, zettle, iz, sumup, clip, merpago, mercadopago, mp, payu, dlo, dlocal, stripe,
  compra(s|) (internet|online|nacional|internacional|), pago(s|) (movil|), tarj(eta|), tj, tdc, tdd, debito, credito, cargo, abono, recibo, adeudo, domiciliacion, domiciliado, transf(erencia|) (inmediata|), traspaso, (enviad|recibid|emitid|realizad)(o|a), ingreso, nomina, devolucion, reembolso, a favor de, a, de, en, con, por, para,
  kartenzahlung, lastschrift, ueberweisung, uberweisung, gutschrift, dauerauftrag, paiement, carte, cb, prlv, vir(ement|), pagamento, pagto, cartao, eletronico, electron`;

/** A description that starts with one of these names nobody. */
export const NO_PAYEE: PhraseList = `atm, chg, withdrawal, cash (withdrawal|deposit|advance|back), deposit, check, cheque, interest, dividend, fee, (monthly|service|conversion|overdraft|foreign|annual|maintenance|transaction) (fee|charge), ccy, returned, thank you, autopay, savings, checking, (starting|opening|total) balance, balance, reconciliation, manual balance, salary, payroll, income, online, internet, web, unknown,
  cajero, retiro, reintegro, retirada, disposicion, efectivo, deposito, comision(es|), interes(es|), liquidacion, saldo, su pago, gracias, cuenta, ahorro(s|), servicios, sueldo`;

/** What follows the name: its legal form, a country, or the bank's own remarks. */
export const AFTER_PAYEE: PhraseList = `inc, llc, ltd, limited, plc, corp, gmbh, ag, sa, sl, slu, sau, srl, sas, spa de, sapi, bv, sdn, pty, ppd, ccd, des, web id, id, ref, reference, referencia, rfc, aut, suc, concepto, on, card, tarj(eta|), payroll, nomina, autopay, pymt, pmt, epay, payment, direct dep(osit|), ach, help, gbr, esp, usa, mex, irl, deu, fra, nld, lux`;

export const TOWNS: PhraseList = `london, manchester, birmingham, glasgow, edinburgh, bristol, leeds, dublin, new york, brooklyn, san francisco, los angeles, chicago, seattle, boston, austin, houston, dallas, miami, denver, portland, atlanta, toronto, vancouver, sydney, melbourne, berlin, paris, amsterdam, lisbo(n|a),
  madrid, barcelona, valencia, sevilla, zaragoza, malaga, bilbao, cdmx, ciudad de mexico, mexico, guadalajara, monterrey, buenos aires, caba, bogota, medellin, santiago, lima, montevideo, quito`;

/** Chains that statements abbreviate, and those whose capitals are their own. */
export const CHAIN_NAMES: Record<string, string> = {
  amzn: 'Amazon',
  wholefds: 'Whole Foods',
  wmsupercenter: 'Walmart',
  walmart: 'Walmart',
  mcdonald: "McDonald's",
  mcdonalds: "McDonald's",
  ubereats: 'Uber Eats',
  sainsbury: "Sainsbury's",
  sainsburys: "Sainsbury's",
  traderjoe: "Trader Joe's",
  traderjoes: "Trader Joe's",
  corteingles: 'El Corte Inglés',
  elcorteingles: 'El Corte Inglés',
  steamgames: 'Steam',
  '7eleven': '7-Eleven',
  ebay: 'eBay',
  tfl: 'TfL',
};
