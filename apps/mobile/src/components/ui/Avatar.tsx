import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '@/theme';

import { cachedSource } from './cachedSource';
import { Text } from './Text';
import { tints } from './tone';

type AvatarProps = { name: string; uri?: string | null; size?: number };

const looks = [tints.info, tints.danger, tints.better, tints.warning];

function initialsOf(name: string): string {
  // Numbered names, such as the demo's, differ only at their end.
  const digits = /\s\d*(\d\d)$/.exec(name)?.[1];
  if (digits) return digits;
  const [first = [], second = []] = name
    .split(/[\s@_.-]+/)
    .filter(Boolean)
    .map((word) => Array.from(word));
  return [first[0], second[0] ?? first[1]].join('').toUpperCase();
}

/** A lifter's picture, over initials that show until it loads. The name is always beside it. */
export function Avatar({ name, uri, size = 36 }: AvatarProps): ReactElement {
  const colors = useColors();
  const seed = Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { fill, ink } = looks[seed % looks.length] ?? tints.info;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Text
        variant="label"
        tone={ink}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
      {uri ? (
        <Image
          source={cachedSource(uri)}
          recyclingKey={uri}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: radii.round, overflow: 'hidden' },
});
