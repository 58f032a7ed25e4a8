import { type ReactElement, type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import { useAppContext } from '@/data/engine/live/live';
import { type Day, FIRST_DAY } from '@/domain/calendar/days';
import { SectionHeader } from '@/ui/layout/card';
import { CardSlice, List } from '@/ui/layout/list';
import { space } from '@/ui/theme/tokens';

import { EntryRow } from '../entry-row';
import { pickedAmong, SelectionContext } from '../select/selection';
import { SelectionBar } from '../select/selection-bar';
import type { EntryActions } from '../use-entry-rows';

export interface Section {
  key: string;
  title?: string;
  aside?: ReactNode;
  day?: Day;
  /** Its heading shows even without rows. */
  isKept?: boolean;
  entries: AgendaItem[];
}

interface Item {
  section: Section;
  /** Null for the section's heading. */
  entry: AgendaItem | null;
}

interface EntryListProps {
  sections: Section[];
  actions: EntryActions;
  onEndReached: () => void;
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  hide?: 'project';
}

/** The entries by day, in the order of each day's first. */
export function sectionsByDay(
  entries: AgendaItem[],
  dayOf: (entry: AgendaItem) => Day | null,
  titleOf: (day: Day) => string,
): Section[] {
  const sections: Section[] = [];
  for (const entry of entries) {
    const day = dayOf(entry) ?? FIRST_DAY;
    const section = sections.find((other) => other.day === day);
    if (section) {
      section.entries.push(entry);
    } else {
      sections.push({ key: day, day, title: titleOf(day), entries: [entry] });
    }
  }
  return sections;
}

export function EntryList({
  sections,
  actions,
  onEndReached,
  empty,
  header,
  footer,
  hide,
}: EntryListProps): ReactNode {
  const { today } = useAppContext();
  const items = sections.flatMap((section): Item[] => {
    const rows = section.entries.map((entry) => ({ section, entry }));
    return section.title && (rows.length > 0 || section.isKept)
      ? [{ section, entry: null }, ...rows]
      : rows;
  });
  const selection = useContext(SelectionContext);
  const marks = selection?.marks;
  const picked = marks
    ? pickedAmong(
        sections.flatMap(({ entries }) => entries),
        marks,
      )
    : [];
  const pickedKeys = new Set(picked.map(({ key }) => key));
  // All means the rows that are not read yet too.
  const readOn = useEffectEvent(onEndReached);
  useEffect(() => void (marks?.isAll && readOn()), [marks?.isAll, items.length]);

  function renderItem({
    item: { section, entry },
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    if (!entry) {
      return (
        <View style={[styles.heading, index > 0 && styles.later]}>
          <SectionHeader title={section.title ?? ''} aside={!marks && section.aside} />
        </View>
      );
    }
    return (
      <CardSlice first={entry === section.entries[0]} last={entry === section.entries.at(-1)}>
        <EntryRow
          entry={entry}
          actions={actions}
          today={today}
          listDay={section.day}
          hide={hide}
          isPicked={pickedKeys.has(entry.key)}
          onPick={marks ? selection.toggle : undefined}
        />
      </CardSlice>
    );
  }

  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={({ section, entry }) => entry?.key ?? section.key}
        getItemType={({ entry }) => entry?.kind ?? 'heading'}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={empty}
        ListHeaderComponent={items.length > 0 ? header : null}
        ListFooterComponent={marks ? null : footer}
        ListFooterComponentStyle={styles.later}
      />
      {marks && <SelectionBar selection={selection} picked={picked} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: space.sm },
  later: { paddingTop: space.md },
});
