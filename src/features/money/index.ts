export { SpentCard } from './spent-card';
export { WorthCard } from './worth/worth-card';
export { TotalNotes } from './total-notes';
