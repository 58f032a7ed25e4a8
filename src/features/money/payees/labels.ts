import { router } from 'expo-router';
import Hash from 'lucide-react-native/icons/hash';
import Store from 'lucide-react-native/icons/store';

import type { LabelKind } from '@/data/areas/money/reports/labels';

export const LABELS = {
  payee: { table: 'payees', icon: Store, tone: 'teal' },
  tag: { table: 'tags', icon: Hash, tone: 'purple' },
} as const;

export function labelTitle(kind: LabelKind, name: string): string {
  return kind === 'tag' ? `#${name}` : name;
}

export function openLabel(kind: LabelKind, id: string): void {
  router.push({ pathname: `/${kind}`, params: { id } });
}
