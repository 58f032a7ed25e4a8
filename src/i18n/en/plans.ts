export const plans = {
  "title": "Go further with Pro",
  "body": "Pro lifts every limit. Whatever your plan, your records are never deleted.",
  "active": "You have Pro, with no limits.",
  "compare": "Plan comparison",
  "feature": "Feature",
  "free": "Free",
  "pro": "Pro",
  "unlimited": "Unlimited",
  "fullHistory": "All",
  "basic": "Basic",
  "advanced": "Advanced",
  "notNow": "Not now",
  "seePro": "See Pro",
  "everyPlan": "Every plan has unlimited transactions, accounts, tasks and typed entries, plus import and export.",
  "ecb": "The European Central Bank’s rate data is available free of charge from the ECB. We rebased it to USD.",
  "olderKept": "The free plan shows the last {{days}} days. Older records are kept.",
  "readOnly": "This is over the free plan’s limit, so it’s read-only. You can still archive, delete or export it.",
  "features": {
    "budgets": "Budgets",
    "goals": "Savings goals",
    "habits": "Habits",
    "workoutsPerMonth": "Workouts a month",
    "voicePerDay": "Voice entries a day",
    "historyDays": "History",
    "advancedReports": "Reports"
  },
  "hit": {
    "budgets": "The free plan includes {{limit}} budgets.",
    "goals": "The free plan includes {{limit}} savings goals.",
    "habits": "The free plan includes {{limit}} habits.",
    "workoutsPerMonth": "The free plan includes {{limit}} workouts a month.",
    "voicePerDay": "The free plan includes {{limit}} voice entries a day. Typing is always unlimited.",
    "historyDays": "The free plan shows the last {{limit}} days. Older records are kept.",
    "advancedReports": "Reports for any range, by currency and on exchange gains are part of Pro."
  }
};
