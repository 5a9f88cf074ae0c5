import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { cachedSource } from '@/components/ui/cachedSource';
import { makeStyles, radii } from '@/theme';

/** A track's picture, over a note that shows until it loads. */
export function Cover({ uri, size }: { uri: string; size: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size }]}>
      <Icon name="musical-notes" size={size / 2} tone="muted" />
      <Image source={cachedSource(uri)} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
