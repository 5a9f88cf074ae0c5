import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui';

interface ShareSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ShareSwitch(props: ShareSwitchProps): ReactElement {
  return (
    <SwitchRow
      title="Post to followers"
      subtitle="Your lifts count for your rank either way"
      {...props}
    />
  );
}
