export { LiveWorkoutCard, TrainingCard } from './home-cards';
