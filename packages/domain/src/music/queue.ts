/** A list that plays round and round. Each round holds every item once. */
export interface Queue<Item> {
  items: Item[];
  current: Item;
  /** The rest of this round. */
  upcoming: Item[];
  isShuffled: boolean;
}

type Random = () => number;

function shuffled<Item>(items: Item[], random: Random): Item[] {
  const left = [...items];
  return items.flatMap(() => left.splice(Math.floor(random() * left.length), 1));
}

/** Begins a round at `current`. Also the way to turn shuffle on or off in mid-track. */
export function startQueue<Item>(
  { items, current, isShuffled }: Omit<Queue<Item>, 'upcoming'>,
  random: Random = Math.random,
): Queue<Item> {
  const at = items.indexOf(current);
  const others = [...items.slice(at + 1), ...items.slice(0, at)];
  return { items, current, isShuffled, upcoming: isShuffled ? shuffled(others, random) : others };
}

function nextRound<Item>({ items, current, isShuffled }: Queue<Item>, random: Random): Item[] {
  const at = items.indexOf(current) + 1;
  if (!isShuffled) return [...items.slice(at), ...items.slice(0, at)];
  const round = shuffled(items, random);
  return round[0] === current ? round.reverse() : round;
}

/**
 * Moves to the next item that can play, which is the current one only if no other can. If none
 * can, it moves by one, so that the failure is that of the item which the lifter expected.
 */
export function advanceQueue<Item>(
  queue: Queue<Item>,
  canPlay: (item: Item) => boolean = () => true,
  random: Random = Math.random,
): Queue<Item> {
  const playable = queue.items.filter(canPlay);
  const others = playable.filter((item) => item !== queue.current);
  const wanted = [others, playable].find(({ length }) => length > 0) ?? queue.items;
  const isWanted = (item: Item): boolean => wanted.includes(item);
  const round = queue.upcoming.some(isWanted) ? queue.upcoming : nextRound(queue, random);
  const at = round.findIndex(isWanted);
  return { ...queue, current: round[at]!, upcoming: round.slice(at + 1) };
}
