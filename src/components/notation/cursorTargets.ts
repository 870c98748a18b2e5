/** Finds the place in a sum that is nearest to a finger, by measuring what was really drawn. */
import type { RefCallback } from 'react';
import type { HostInstance } from 'react-native';

import { type Edges, measureOnPage } from '@/services/device';
import type { TextRange } from '@/types/outcome';

interface Target extends TextRange {
  /** A fraction or an exponent, which holds other targets above or below the line's middle. */
  readonly group?: boolean;
}

type Measured = Target & Edges;

/** The item with the least score. Later scores break ties. */
const least = (items: Measured[], ...scores: ((item: Measured) => number)[]): Measured =>
  items.reduce((best, item) =>
    (scores.map((score) => score(item) - score(best)).find(Boolean) ?? 0) < 0 ? item : best
  );

function nearestOffset(targets: Measured[], x: number, y: number): [number, boolean] {
  const across = ({ left, right }: Edges): number => Math.max(0, left - x, x - right);
  const down = ({ top, bottom }: Edges): number => Math.max(0, top - y, y - bottom);
  const tallestFirst = ({ top, bottom }: Edges): number => top - bottom;

  // Everything on a line is centred on the same height.
  const onLine = least(targets, down, tallestFirst);
  const middle = (onLine.top + onLine.bottom) / 2;
  const line = targets.filter(({ top, bottom }) => top <= middle && middle <= bottom);
  const part = least(line, across, tallestFirst);
  const inside = targets.filter(
    ({ group, start, end }) => !group && start >= part.start && end <= part.end
  );
  const entered = part.group && across(part) === 0 && inside.length > 0;
  const { left, right, start, end } = entered ? least(inside, down, across) : part;
  return x < (left + right) / 2 ? [start, true] : [end, false];
}

/** The views of one term. Their offsets count from its start, so typing before it redraws none. */
export class TermTargets {
  private start = 0;
  private readonly views = new Map<Target, HostInstance>();

  /** The ref for a view that draws this part of the term. */
  refFor({ start, end, group }: Target): RefCallback<HostInstance> {
    const target = { start, end, group };
    return (view) => void (view ? this.views.set(target, view) : this.views.delete(target));
  }

  startAt(offset: number): void {
    this.start = offset;
  }

  /** With offsets in the whole sum. */
  measure(): Promise<Measured>[] {
    return [...this.views].map(async ([{ start, end, group }, view]) => ({
      start: this.start + start,
      end: this.start + end,
      group,
      ...(await measureOnPage(view)),
    }));
  }
}

export class CursorTargets {
  private readonly terms: Record<number, TermTargets> = {};

  ofTerm(key: number): TermTargets {
    return (this.terms[key] ??= new TermTargets());
  }

  /** The offset nearest to a point on the page, and whether the point was ahead of what follows it. */
  async placeAt(x: number, y: number): Promise<[offset: number, leading: boolean]> {
    const measured = await Promise.all(Object.values(this.terms).flatMap((term) => term.measure()));
    return measured.length > 0 ? nearestOffset(measured, x, y) : [0, false];
  }
}
