import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import type { WidgetColors, WidgetPage, WidgetTick } from '@/domain/widgets/page';

export const TICK = 'TICK';

const PADDING = 12;
const HEADER_HEIGHT = 72;
const ROW_HEIGHT = 44;

const opening = (uri: string) => ({ clickAction: 'OPEN_URI', clickActionData: { uri } });

// These are functions and not components, since the library calls them with no React around.
function line(text: string, fontSize: number, color: string): ReactElement {
  const fontWeight = fontSize > 14 ? '700' : '500';
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      style={{ fontSize, fontWeight, color: color as HexColor }}
    />
  );
}

function header({ safe, heading, add }: WidgetPage, colors: WidgetColors): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: HEADER_HEIGHT, flexDirection: 'row' }}>
      <FlexWidget style={{ flex: 1 }}>
        {line(safe ? `${safe.name} · ${heading}` : heading, 12, colors.muted)}
        {safe && line(safe.amount, 24, colors[safe.tone])}
        {safe && line(safe.daily, 12, colors.muted)}
      </FlexWidget>
      <FlexWidget
        {...opening(add.link)}
        accessibilityLabel={add.label}
        style={{
          width: ROW_HEIGHT,
          height: ROW_HEIGHT,
          borderRadius: ROW_HEIGHT / 2,
          alignItems: 'center',
          justifyContent: 'center',
          backgroundColor: colors.add as HexColor,
        }}
      >
        {line('+', 24, colors.background)}
      </FlexWidget>
    </FlexWidget>
  );
}

function row(
  { kind, subjectId, title, taps, link }: WidgetPage['rows'][number],
  left: number,
  colors: WidgetColors,
): ReactElement {
  const isDone = taps > 0 && left <= 0;
  return (
    <FlexWidget
      key={subjectId}
      {...(taps > 0 ? { clickAction: TICK, clickActionData: { subjectId } } : opening(link))}
      accessibilityLabel={title}
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: 10,
      }}
    >
      {line(isDone ? '✓' : '○', 20, colors[kind])}
      <FlexWidget style={{ flex: 1 }}>
        {line(title, 14, isDone ? colors.muted : colors.text)}
      </FlexWidget>
      {left > 1 && line(`×${left}`, 12, colors.muted)}
    </FlexWidget>
  );
}

export function tapsLeft(
  { subjectId, day, taps }: WidgetPage['rows'][number],
  ticks: WidgetTick[],
): number {
  return taps - ticks.filter((tick) => tick.subjectId === subjectId && tick.day === day).length;
}

export function androidLayout(
  page: WidgetPage | undefined,
  ticks: WidgetTick[],
  height: number,
  scheme: 'light' | 'dark',
): ReactElement {
  const size = { width: 'match_parent', height: 'match_parent' } as const;
  if (!page) {
    return <FlexWidget clickAction="OPEN_APP" style={size} />;
  }
  const colors = page.colors[scheme];
  const room = Math.max(0, Math.floor((height - 2 * PADDING - HEADER_HEIGHT) / ROW_HEIGHT));
  const backgroundColor = colors.background as HexColor;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{ ...size, padding: PADDING, borderRadius: 18, backgroundColor }}
    >
      {header(page, colors)}
      {page.rows.length > 0
        ? page.rows.slice(0, room).map((one) => row(one, tapsLeft(one, ticks), colors))
        : line(page.note, 14, colors.text)}
    </FlexWidget>
  );
}
