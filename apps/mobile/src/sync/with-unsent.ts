import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { isItemOf, useOutbox, type Write } from './outbox';

export function unsentOf<Payload>(write: Write<Payload>): Payload[] {
  return useOutbox
    .getState()
    .items.flatMap((item) => (isItemOf(write, item) ? [item.payload] : []));
}

/**
 * What the server confirmed, with the lifter's unsent changes laid over it. A change is stored
 * only in the outbox, so saving and queueing are one write, and giving it up restores the rest.
 */
export function withUnsent<Confirmed, Payload, View>(
  confirmed: StoreApi<Confirmed>,
  write: Write<Payload>,
  layOver: (confirmed: Confirmed, unsent: Payload[]) => View,
): UseBoundStore<StoreApi<View>> {
  let unsent = unsentOf(write);
  const view = create<View>(() => layOver(confirmed.getState(), unsent));
  const update = (): void => view.setState(layOver(confirmed.getState(), unsent), true);

  confirmed.subscribe(update);
  useOutbox.subscribe(() => {
    const before = unsent;
    unsent = unsentOf(write);
    if (unsent.length !== before.length || unsent.some((each, i) => each !== before[i])) update();
  });
  return view;
}
