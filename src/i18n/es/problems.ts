import type { problems as english } from '../en/problems';

export const problems: typeof english = {
  "required": "Esto no puede quedar vacío.",
  "invalid": "Esto no es válido. Revísalo e inténtalo de nuevo.",
  "tooLong": "Usa {{max}} caracteres como máximo.",
  "notANumber": "Escribe un número.",
  "notPositive": "Escribe un valor mayor que cero.",
  "negative": "No puede ser negativo.",
  "tooLarge": "Ese número es demasiado grande.",
  "noDecimals": "Escribe un número entero, sin decimales.",
  "tooManyDecimals": "Demasiados decimales. El máximo es {{max}}.",
  "outOfRange": "Escribe un número entre {{min}} y {{max}}.",
  "unknownCurrency": "Elige una moneda de la lista.",
  "invalidDate": "Elige una fecha válida.",
  "futureDate": "Elige hoy o un día anterior.",
  "endBeforeStart": "El final no puede ser anterior al inicio.",
  "nameTaken": "Ese nombre ya está en uso.",
  "tooMany": "Son demasiados. El máximo es {{max}}.",
  "missingRecord": "Eso ya no existe. Puede que se haya eliminado.",
  "sameAccount": "Elige dos cuentas distintas.",
  "accountHasRecords": "Esta cuenta tiene movimientos. Puedes archivarla.",
  "currencyLocked": "La moneda no se puede cambiar si ya hay movimientos.",
  "budgetExists": "Esta categoría ya tiene un presupuesto.",
  "splitsDoNotAddUp": "Las partes deben sumar el total.",
  "moreThanSaved": "Es más de lo que has ahorrado.",
  "noRate": "No hay tipo de cambio para esta moneda. Escribe el importe convertido o fija un tipo de cambio."
};
