import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles, radii } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so the target is far larger than the knob. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radii.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.done },
  knob: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.onAction },
}));
