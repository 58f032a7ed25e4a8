import type { Language } from '@/domain/settings';

export interface ExerciseGuide {
  /** The one worked most comes first. */
  muscles: string;
  how: string;
}

type Guides = Partial<Record<string, ExerciseGuide>>;

const FILES: Record<Language, () => Promise<{ default: Guides }>> = {
  en: () => import('./en/exercise-guides.json'),
  es: () => import('./es/exercise-guides.json'),
};

/** By the library's ids. They are a long text, so it is loaded only when one is shown. */
export async function loadExerciseGuides(language: Language): Promise<Guides> {
  return (await FILES[language]()).default;
}
