export { LiveWorkoutCard, TrainingCard } from './home-cards';
export { setText } from './wording';
export { PlannedWorkoutRow } from './programmes/next-rows';
