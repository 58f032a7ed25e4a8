import { Button, HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetPage, WidgetTick } from '@/domain/widgets/page';

/** All are missing in the widget gallery, and before the app's first run. */
export interface IosProps {
  page?: WidgetPage;
  ticks?: WidgetTick[];
  /** Tells one timeline's entries from those of the one before. */
  filledAt?: number;
}

/** The tasks that are ticked on a timeline's pages. */
type Finished = Record<string, { on: string; againOn?: string }[]>;

/**
 * The compiler turns this function into text for the widget's own process, where the views and
 * modifiers above are globals and nothing else of the app exists. What a press returns is merged
 * into the props.
 */
export function iosLayout(props: IosProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { page, ticks = [], filledAt } = props;
  if (!page) {
    return <Image systemName="checklist" modifiers={[containerBackground('clear', 'widget')]} />;
  }
  const colors = page.colors[environment.colorScheme === 'light' ? 'light' : 'dark'];
  const ground = containerBackground(colors.background, 'widget');
  const line = (text: string, size: number, color: string): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: size > 14 ? 'bold' : 'medium' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(size > 14 ? 0.5 : 1),
        privacySensitive(),
      ]}
    >
      {text}
    </Text>
  );
  const plus = <Image systemName="plus.circle.fill" size={30} color={colors.add} />;
  const summary = (
    <VStack alignment="leading" spacing={2}>
      {line(page.safe ? page.safe.name : page.heading, 12, colors.muted)}
      {page.safe && line(page.safe.amount, 26, colors[page.safe.tone])}
      {page.safe && line(page.safe.daily, 12, colors.muted)}
    </VStack>
  );
  const note = (
    <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.text)]}>{page.note}</Text>
  );

  // A small widget is one link.
  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack alignment="leading" modifiers={[ground, widgetURL(page.add.link)]}>
        {summary}
        {!page.safe && note}
        <Spacer />
        <HStack>
          {plus}
          {line(page.add.label, 14, colors.text)}
          <Spacer />
        </HStack>
      </VStack>
    );
  }

  // A press changes only its own day's entry, and then every entry is drawn again in one runtime.
  // A global is the only way for the later days to learn that the task no longer waits.
  const runtime = globalThis as { finished?: Finished };
  const finished = runtime.finished ?? {};
  runtime.finished = finished;
  const counted = page.rows.flatMap((row) => {
    const made = ticks.filter((one) => one.subjectId === row.subjectId && one.day === row.day);
    const key = filledAt + row.subjectId;
    const others = (finished[key] ?? []).filter(({ on }) => on !== page.day);
    if (row.kind === 'task' && made.length > 0) {
      finished[key] = others.concat({ on: page.day, againOn: row.againOn });
    }
    const isOver = others.some(
      ({ on, againOn }) => on < page.day && !(againOn && againOn <= page.day),
    );
    return isOver ? [] : [{ row, left: row.taps - made.length }];
  });

  const isLarge = environment.widgetFamily === 'systemLarge';
  const rows = counted.slice(0, isLarge ? 6 : 3).map(({ row, left }) => {
    const { kind, subjectId, day } = row;
    const isDone = row.taps > 0 && left <= 0;
    const label = (
      <HStack spacing={8} modifiers={[frame({ minHeight: isLarge ? 44 : 40 })]}>
        <Image
          systemName={isDone ? 'checkmark.circle.fill' : 'circle'}
          size={22}
          color={colors[kind]}
        />
        {line(row.title, 14, isDone ? colors.muted : colors.text)}
        <Spacer />
        {left > 1 && line('×' + left, 12, colors.muted)}
      </HStack>
    );
    if (left <= 0) {
      return isDone ? (
        label
      ) : (
        <Link key={subjectId} destination={row.link}>
          {label}
        </Link>
      );
    }
    return (
      <Button
        key={subjectId}
        target={subjectId}
        modifiers={[buttonStyle('plain')]}
        onPress={() => ({ ticks: ticks.concat({ kind, subjectId, day, at: Date.now() }) })}
      >
        {label}
      </Button>
    );
  });
  const list = (
    <VStack alignment="leading" spacing={0}>
      {page.rows.length > 0 ? rows : note}
      <Spacer minLength={0} />
    </VStack>
  );
  const add = (
    <Link destination={page.add.link} modifiers={[accessibilityLabel(page.add.label)]}>
      {plus}
    </Link>
  );
  return isLarge ? (
    <VStack alignment="leading" spacing={0} modifiers={[ground]}>
      <HStack>
        {summary}
        <Spacer />
        {add}
      </HStack>
      {list}
    </VStack>
  ) : (
    <HStack alignment="top" spacing={12} modifiers={[ground]}>
      <VStack alignment="leading" modifiers={[frame({ width: 116, alignment: 'leading' })]}>
        {summary}
        <Spacer />
        {add}
      </VStack>
      {list}
      <Spacer minLength={0} />
    </HStack>
  );
}
