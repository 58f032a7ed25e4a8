import { Animated, type View } from 'react-native';
import { createStore } from 'zustand';

import type { AgendaItem } from '@/data/areas/tasks/entries';
import type { Day } from '@/domain/calendar/days';
import { haptic } from '@/platform/feedback/haptics';

export const TRAY = 'tray';
export type Place = Day | typeof TRAY;

interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

interface Target {
  place: Place;
  view: View;
  /** It counts only where the board's scrolling area shows it. */
  scrolls: boolean;
}

/** A browser sends a click when the button is let go, even at the end of a drag. */
const CLICK_AFTER_DROP_MS = 50;
/** Half the gap between neighbouring targets, so that no drop falls between two days. */
const REACH = 4;

function measure(view: View): Promise<Box> {
  return new Promise((resolve) => {
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

function holds(box: Box, { x, y }: Point): boolean {
  return (
    x >= box.x - REACH &&
    x <= box.x + box.width + REACH &&
    y >= box.y - REACH &&
    y <= box.y + box.height + REACH
  );
}

/** One drag at a time across the planner. It lives outside React so that moving redraws nothing. */
export class Drag {
  readonly state = createStore<{ entry: AgendaItem | null; over: Place | null }>(() => ({
    entry: null,
    over: null,
  }));
  readonly pointer = new Animated.ValueXY();
  private readonly targets = new Set<Target>();
  private readonly onDrop: (entry: AgendaItem, place: Place) => void;
  private board: View | null = null;
  private boxes: { place: Place; within: Box[] }[] = [];
  private justDropped = false;

  constructor(onDrop: (entry: AgendaItem, place: Place) => void) {
    this.onDrop = onDrop;
  }

  readonly isActive = (): boolean => this.justDropped || this.state.getState().entry !== null;

  readonly setBoard = (view: View | null): void => {
    this.board = view;
  };

  addTarget(target: Target): () => void {
    this.targets.add(target);
    return () => this.targets.delete(target);
  }

  readonly measureTargets = async (): Promise<void> => {
    if (this.board && this.isActive()) {
      const board = measure(this.board);
      this.boxes = await Promise.all(
        [...this.targets].map(async ({ place, view, scrolls }) => ({
          place,
          within: await Promise.all(scrolls ? [measure(view), board] : [measure(view)]),
        })),
      );
    }
  };

  start(entry: AgendaItem, point: Point): void {
    this.boxes = [];
    this.pointer.setValue(point);
    this.state.setState({ entry, over: null });
    haptic('tap');
    void this.measureTargets();
  }

  move(point: Point): void {
    this.pointer.setValue(point);
    const over = this.placeAt(point);
    if (over !== this.state.getState().over) {
      this.state.setState({ over });
      haptic('tap');
    }
  }

  /** Without a point, the drag was called off. */
  async end(point: Point | null): Promise<void> {
    const { entry } = this.state.getState();
    this.justDropped = true;
    setTimeout(() => (this.justDropped = false), CLICK_AFTER_DROP_MS);
    this.state.setState({ entry: null, over: null });
    await this.measureTargets();
    const place = point && this.placeAt(point);
    if (entry && place) {
      this.onDrop(entry, place);
    }
  }

  private placeAt(point: Point): Place | null {
    return this.boxes.find(({ within }) => within.every((box) => holds(box, point)))?.place ?? null;
  }
}
