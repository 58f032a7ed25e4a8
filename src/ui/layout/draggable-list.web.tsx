import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

const LIBRARY = {
  queryKey: ['draggable list'],
  queryFn: () => import('react-native-draggable-flatlist'),
  networkMode: 'always',
  staleTime: Infinity,
  structuralSharing: false,
  throwOnError: true,
} as const;

/** It brings Reanimated, the largest library here, so it is fetched only when such a list opens. */
export function DraggableList<Item>(props: DraggableFlatListProps<Item>): ReactNode {
  const Loaded = useQuery(LIBRARY).data?.default;
  return Loaded ? <Loaded {...props} /> : null;
}
