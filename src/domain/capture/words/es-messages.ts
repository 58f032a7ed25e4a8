import type { MessageWords } from './message-roles';

const YOU_PAID = `(compraste|pagaste|transferiste|enviaste|retiraste|gastaste|sacaste|yapeaste|plineaste|mandaste|pasaste|usaste),
  (has|ha|acabas de) (pagado|pagar|enviado|enviar|gastado|comprado|retirado|transferido)`;
const YOU_GOT =
  'recibiste, cobraste, depositaste, ingresaste, (has|ha|acabas de) (recibido|recibir|cobrado)';
const TO_YOU = `(te|le) (envio|enviaron|transfirio|transfirieron|pago|pagaron|deposito|depositaron|mando|mandaron|consigno|consignaron|yapeo|yapearon|plineo|abonamos|depositamos|llego|llegaron|devolvimos),
  (te|le) (ha|han|hemos) (enviado|ingresado|transferido|abonado|pagado|hecho un bizum|plineado|yapeado|depositado)`;

export const ES_MESSAGES: MessageWords = {
  left: `${YOU_PAID}, (debit|carg|cobr|retir|pag|envi|transfer|adeud|descont)(ad|id)(o|a)(s|), se (debito|debitaron|cargo|cobro|desconto|pago|retiro),
    retenid(o|a), debitamos, cobramos, cargamos, enviamos, emitid(o|a)`,
  came: `${YOU_GOT}, ${TO_YOU}, (recibid|abonad|acreditad|depositad|ingresad|consignad)(o|a)(s|), recibio, recibes,
    se (abono|abonaron|acredito|acreditaron|deposito|depositaron), acreditamos, abonamos, ingresaron, llego`,
  outgoing: `compra, pago, cargo, retiro, retirada, consumo, debito, extraccion, giro, avance, recibo, adeudo, disposicion, envio, cobro,
    domiciliacion, recarga, gasto`,
  incoming: `abono, deposito, ingreso, consignacion, nomina, sueldo, acreditacion, recepcion, devolucion, reembolso, reverso, entrante,
    pago de (nomina|sueldo|proveedor|intereses), intereses`,
  movement: 'transferencia, transaccion, operacion, movimiento, bizum, spei, traspaso',
  surelyIn: `${TO_YOU}, (cargo|compra|recibo|pago) devuelt(o|a), devolucion, reembols(o|ado), revers(o|ada|ado|ion), a (tu|su) favor`,
  surelyOut: '',
  refund:
    '(cargo|compra|recibo|pago) devuelt(o|a), devolucion, reembols(o|ado), revers(o|ada|ado|ion), (te|le) devolvimos',
  settled: '(recibimos|hemos recibido|aplicamos) (tu|su|el) pago, gracias por (tu|su) pago',
  cash: 'cajero, (retiro|retirada|disposicion|extraccion) (de|en) efectivo',
  modal: 'sera(n|), ser, no (fue|ha sido|se ha|)',
  code: `(codigo|clave) (de|) (verificacion|seguridad|acceso|confirmacion|validacion|activacion|firma|compra|dinamic(o|a)|temporal|un solo uso),
    (tu|su) (codigo|clave|token), (codigo|clave) (es|para), (usa|introduce|introduzca|ingresa|ingrese|utiliza|digita) (el|la|este|esta) (codigo|clave)`,
  enter:
    'usa, use, introduce, introduzca, ingresa, ingrese, utiliza, digita, teclea, clave, codigo, pin',
  failed: `inusual, sospechos(o|a), en (proceso|revision), (pin|nip|clave|cvv) (incorrect|errone|invalid)(o|a), (intentalo|intenta|intente) (de nuevo|nuevamente), para completar,
    (rechazad|denegad|declinad|fallid|cancelad|anulad|bloquead)(o|a), rechazo, rechazamos, insuficiente(s|), intento (de|), intenta(s|ste), debe ser (autorizad|confirmad|aprobad)(o|a),
    no (fue|ha sido|hemos|se ha|) (aprobad|autorizad|exitos|procesad|realizad|completad|aceptad|permitid)(o|a), no (se|) (pudo|pudimos|ha podido|hemos podido|realizo|completo),
    (necesita|requiere|pendiente de) (tu|su|) (autorizacion|aprobacion|confirmacion), fuiste tu, reconoces (esta|este|la|el), responde (si|1), (confirma|autoriza|aprueba) (tu|la|el|esta), para (confirmar|autorizar|aprobar)`,
  pending: `puede(s|), podes, (esta|estan) pidiendo, antes (de|del), evita, vence(n|ra|), vencimiento, vencid(o|a), (fecha|) limite de pago, fecha (limite|de pago|de corte), pago (minimo|total), recuerda, recuerde,
    (te|le) recordamos, recordatorio, programad(o|a), (se|) (cargar|cobrar|debitar|realizar|abonar|pasar|descontar|renovar)(a|an|emos), sera(n|),
    proxim(o|a), estado de cuenta, extracto, resumen, (te|le) (solicita|solicito|pide|pidio|ha solicitado|ha pedido), solicitud de, paga (antes|tu|hoy|ya),
    pague, manana, pendiente de pago, a pagar`,
  urges:
    'paga, pague, ahorra, gasta, deposita, invierte, usa, abre, activa, contrata, haz, realiza',
  standing: 'es, esta, estan, tiene, tienes, queda, presenta',
  period: 'este mes, esta semana, (el|) mes pasado, (la|) semana pasada',
  offer: `felici(dades|taciones), enhorabuena, un (credito|prestamo), (tu|su) primer(a|), pre(aprobad|autorizad|concedid)(o|a), pre aprobad(o|a), oferta, promo(cion|), aprovecha, solicita(lo|la|), pide(lo|la|), gana(r|te|), participa,
    descuento, dto, hasta, obten, consigue, disfruta, llevate, sorteo, invita, difiere, aplaza, financia, recibe, (te|le) (regalamos|prestamos|ofrecemos), compras`,
  advice: `si no (la|lo|) (reconoces|reconoce|fuiste|has sido|ha sido|realizaste|hiciste|fue usted), (si tienes|si tiene|) (dudas|inquietudes),
    (nunca|no) (la|lo|) (compartas|comparta), nunca (te|le) (pediremos|solicitaremos)`,
  amount: 'monto, importe, valor, cantidad',
  balance:
    'saldo, descubierto, sobregiro, deuda, (tiene|tienes|presenta) un adeudo, linea de credito, disponible, disp, cupo, limite, (te|le) queda(n|), (superior|mayor|inferior|menor) a, supera, tipo de cambio, puntos',
  fee: 'comision, costo, iva, impuesto, gmf',
  remains: 'o mas, disponible(s|), de saldo, restante(s|)',
  account: 'cuenta, cta, cuenta (de ahorro|de ahorros|corriente), ahorros, producto',
  card: 'tarjeta, tarj, tarjeta (de|) debito, t (.|) deb, tdd, td',
  creditCard: 'tarjeta (de|) credito, t (.|) cred, tdc, tc',
  ending:
    '(terminad|acabad|finalizad)(o|a) (en|), (con|) terminacion, (que|) termina en, term, final, numero, nro, n',
  payee:
    'comercio, establecimiento, empresa, beneficiario, destinatario, remitente, ordenante, lugar',
  details: 'concepto, descripcion, detalle, motivo',
  at: 'en',
  to: 'a, al, para, hacia',
  from: 'de, desde, de parte de',
  about: 'con',
  grammar: `el, la, un, una, por, del, y, se, es, fue, ha, a las, fecha, hora, hoy, ayer, dia, mediante, realizad(o|a), realizaste, hiciste,
    exitos(o|a)(mente|), con exito, aprobad(o|a), informa, folio, aut(o|), autorizacion`,
  you: `${YOU_PAID}, ${YOU_GOT}, ${TO_YOU}, realizaste, hiciste, has (realizado|hecho), tienes, usted, (te|le) (informa|informamos|recordamos), gracias por (tu|su) pago,
    (recibimos|hemos recibido|aplicamos) (tu|su) pago`,
  yours: 'tu, su, tus, sus',
  me: 'yo, mi, mis, gaste, compre',
  jargon: `${YOU_PAID}, ${YOU_GOT}, ${TO_YOU}, (te|le|) (informa|informamos), aprobad(o|a), autorizad(o|a), autorizacion, aut(o|), folio, referencia,
    exitos(o|a)(mente|), con exito, monto, importe, transaccion, cta, se (ha|) (realizo|realizado|registro), realizaste, has realizado, aviso, alerta,
    pre(aprobad|autorizad|concedid)(o|a), pago minimo, estado de cuenta, consumo, cargo devuelto`,
  greeting: 'estimad(o|a), hola, apreciad(o|a), asunto',
  shortened: 'cta, tarj, disp, aut(o|), nro, term, sr, sra',
};
