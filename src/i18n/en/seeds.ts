export const seeds = {
  "cash": "Cash",
  "uncategorized": "Uncategorized",
  "deletedAccount": "Deleted account",
  "categories": {
    "food": "Food",
    "groceries": "Groceries",
    "transport": "Transport",
    "housing": "Housing",
    "bills": "Bills",
    "health": "Health",
    "fun": "Fun",
    "shopping": "Shopping",
    "travel": "Travel",
    "education": "Education",
    "gifts": "Gifts",
    "other": "Other",
    "salary": "Salary",
    "other-income": "Other income"
  }
};
