import type { seeds as english } from '../en/seeds';

export const seeds: typeof english = {
  "cash": "Efectivo",
  "uncategorized": "Sin categoría",
  "deletedAccount": "Cuenta eliminada",
  "categories": {
    "food": "Comida",
    "groceries": "Supermercado",
    "transport": "Transporte",
    "housing": "Vivienda",
    "bills": "Facturas",
    "health": "Salud",
    "fun": "Ocio",
    "shopping": "Compras",
    "travel": "Viajes",
    "education": "Educación",
    "gifts": "Regalos",
    "other": "Otros",
    "salary": "Sueldo",
    "other-income": "Otros ingresos"
  }
};
