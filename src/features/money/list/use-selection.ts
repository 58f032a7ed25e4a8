import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null unless rows are being selected. */
  ids: ReadonlySet<string> | null;
  toggle: (id: string) => void;
  /** Starts selecting with these rows, or stops with null. */
  set: (ids: string[] | null) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;
  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) {
        next.add(id);
      }
      return next;
    });
  }, []);
  useFocusEffect(
    useCallback(() => {
      if (!selecting || Platform.OS !== 'android') {
        return undefined;
      }
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [selecting]),
  );
  return { ids, toggle, set: (next) => setIds(next && new Set(next)) };
}
