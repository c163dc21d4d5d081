// Half-open `{start, end}` intervals of numbers.
import { toIso, toMs } from './time.js';

export const toInterval = ({ start, end }) => ({ start: toMs(start), end: toMs(end) });
export const toIsoInterval = ({ start, end }) => ({ start: toIso(start), end: toIso(end) });

export const overlaps = (a, b) => a.start < b.end && b.start < a.end;

/** Sorted, with touching and overlapping intervals joined and empty ones dropped. */
export function merge(intervals) {
  const merged = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    if (start >= end) continue;
    const last = merged[merged.length - 1];
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function clip(intervals, range) {
  return intervals
    .filter((interval) => overlaps(interval, range))
    .map(({ start, end }) => ({
      start: Math.max(start, range.start),
      end: Math.min(end, range.end),
    }));
}

export function subtract(intervals, removed) {
  const holes = merge(removed);
  const left = [];
  let first = 0;
  for (const { start, end } of merge(intervals)) {
    let from = start;
    while (first < holes.length && holes[first].end <= start) first += 1;
    for (let i = first; i < holes.length && holes[i].start < end; i += 1) {
      if (holes[i].start > from) left.push({ start: from, end: holes[i].start });
      from = holes[i].end;
    }
    if (from < end) left.push({ start: from, end });
  }
  return left;
}

export const covers = (intervals, range) => subtract([range], intervals).length === 0;
