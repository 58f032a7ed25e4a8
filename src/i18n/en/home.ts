export const home = {
  "title": "Today",
  "league": "League and friends",
  "level": "Level {{level}}",
  "levelProgress": "{{earned}} / {{needed}} XP",
  "quickAdd": "Quick add",
  "quickAddHint": "Quick add: “coffee {{amount}}”",
  "addTransaction": "Add transaction",
  "missions": {
    "title": "Missions",
    "collect": "Collect +{{xp}}",
    "collectLabel": "Collect +{{xp}} XP: {{mission}}",
    "collected": "Collected",
    "log_transaction_one": "Log a transaction",
    "log_transaction_other": "Log {{count}} transactions",
    "complete_habit_one": "Complete a habit",
    "complete_habit_other": "Complete {{count}} habits",
    "finish_task_one": "Finish a task",
    "finish_task_other": "Finish {{count}} tasks",
    "log_workout_one": "Log a workout",
    "log_workout_other": "Log {{count}} workouts"
  }
};
