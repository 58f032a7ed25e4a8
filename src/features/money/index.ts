export { SpentCard } from './spent-card';
