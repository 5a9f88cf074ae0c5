import { fromKg, type Unit } from './units';

/** A bar and the plates at hand, all in one unit. */
export interface Rack {
  unit: Unit;
  bar: number;
  plates: readonly { weight: number; pairs: number }[];
}

const stock = (heaviest: number, others: number[]): Rack['plates'] => [
  { weight: heaviest, pairs: 10 },
  ...others.map((weight) => ({ weight, pairs: 2 })),
];

export const DEFAULT_RACK: Record<Unit, Rack> = {
  kg: { unit: 'kg', bar: 20, plates: stock(25, [20, 15, 10, 5, 2.5, 1.25]) },
  lb: { unit: 'lb', bar: 45, plates: stock(45, [35, 25, 10, 5, 2.5]) },
};

/** In the rack's unit. */
export interface Loading {
  /** `short` when the plates cannot make the weight; `perSide` is then the nearest below it. */
  fit: 'exact' | 'short' | 'under-bar';
  /** Heaviest first. */
  perSide: number[];
  /** The bar with `perSide` on both ends. */
  total: number;
}

const hundredths = (value: number): number => Math.round(value * 100);

/** Big plates first, as a lifter loads them, backing off where that leaves a gap. */
export function platesFor(weightKg: number, rack: Rack): Loading {
  const bar = hundredths(rack.bar);
  const wanted = hundredths(fromKg(weightKg, rack.unit)) - bar;
  if (wanted < 0) return { fit: 'under-bar', perSide: [], total: rack.bar };

  const sizes = [...rack.plates].sort((a, b) => b.weight - a.weight);
  const visited = new Set<number>();
  let best = { gap: wanted, perSide: [] as number[] };

  function load(index: number, gap: number, perSide: number[]): void {
    if (gap < best.gap) best = { gap, perSide };
    const size = sizes[index];
    const state = gap * sizes.length + index;
    if (!size || visited.has(state)) return;
    visited.add(state);
    const pair = 2 * hundredths(size.weight);
    const most = pair > 0 ? Math.min(size.pairs, Math.floor(gap / pair)) : 0;
    for (let count = most; count >= 0 && best.gap > 0; count--) {
      load(index + 1, gap - count * pair, perSide.concat(Array(count).fill(size.weight)));
    }
  }
  load(0, wanted, []);

  const total = (bar + wanted - best.gap) / 100;
  return { fit: best.gap === 0 ? 'exact' : 'short', perSide: best.perSide, total };
}

/** "Per side 25 · 5 · 1.25", or why the weight cannot be loaded. */
export function formatLoading({ fit, perSide, total }: Loading, unit: Unit): string {
  if (fit === 'under-bar') return `Less than the ${total} ${unit} bar`;
  if (fit === 'short') return `Plates make only ${total} ${unit}`;
  return perSide.length > 0 ? `Per side ${perSide.join(' · ')}` : 'Empty bar';
}
