export { LiveWorkoutCard, TrainingCard } from './home-cards';
export { setText } from './wording';
export { NextWorkoutCard, NextWorkoutRow, PlannedWorkoutRow } from './programmes/next-rows';
