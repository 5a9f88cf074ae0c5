import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { plural } from '@/components/common/plural';
import { Banner } from '@/components/ui';
import { useIsOffline } from '@/data/connection';
import { useOutbox } from '@/sync/outbox';

const review = { label: 'Review', onPress: () => router.push('/unsent') };

/** Says whether anything is still unsent, and otherwise whether the app is offline. */
export function SyncBanner(): ReactElement {
  const isOffline = useIsOffline();
  const unsent = useOutbox(({ items }) => new Set(items.map(({ subject }) => subject)).size);
  const parked = useOutbox(({ items }) => items.filter(({ refusal }) => refusal).length);

  if (parked > 0) {
    return (
      <Banner
        tone="danger"
        message={`${plural(parked, 'change')} could not be sent.`}
        action={review}
      />
    );
  }
  if (unsent === 0) return <OfflineBanner />;
  const changes = plural(unsent, 'change');
  return isOffline ? (
    <OfflineBanner detail={`${changes} saved here, not sent yet.`} action={review} />
  ) : (
    <Banner icon="cloud-upload-outline" message={`Sending ${changes}…`} action={review} />
  );
}
