import { router, type Href } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/ui';

/** A row that opens another screen. */
export function LinkRow({
  to,
  ...row
}: ComponentProps<typeof ListRow> & { to: Href }): ReactElement {
  return <ListRow chevron onPress={() => router.push(to)} {...row} />;
}
