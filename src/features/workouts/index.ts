export { LiveWorkoutCard, TrainingCard } from './home-cards';
export { setText } from './wording';
