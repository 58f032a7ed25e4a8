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

/** Both are missing in the widget gallery, and before the app's first run. */
export interface IosProps {
  page?: WidgetPage;
  ticks?: WidgetTick[];
}

/**
 * The compiler turns this function into text for the widget's own process, where the views and
 * modifiers above are globals and nothing else of the app exists. What a press returns is merged
 * into the props.
 */
export function iosLayout(props: IosProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { page, ticks = [] } = props;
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

  const isLarge = environment.widgetFamily === 'systemLarge';
  const rows = page.rows
    .map((row) => {
      const made = ticks.filter((one) => one.subjectId === row.subjectId && one.day === row.day);
      return { row, left: row.taps - made.length };
    })
    .slice(0, isLarge ? 6 : 3)
    .map(({ row, left }) => {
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
      {rows.length > 0 ? rows : note}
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
