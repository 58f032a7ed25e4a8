export { refillReminders, Reminders } from './reminders';
export { RemindersSection } from './reminders-section';
