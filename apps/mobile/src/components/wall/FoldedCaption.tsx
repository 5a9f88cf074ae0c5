import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

/** About two lines of a phone. */
const SHORT = 80;

/** A long caption shows its start, and the rest on a tap. */
export function FoldedCaption({ caption }: { caption: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  if (caption.length <= SHORT && !caption.includes('\n')) {
    return <Text style={styles.caption}>{caption}</Text>;
  }
  return (
    <ScrollView style={styles.caption}>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)}>
        <Text numberOfLines={isOpen ? undefined : 2}>{caption}</Text>
        <Text variant="labelSmall" tone="muted">
          {isOpen ? 'Less' : 'More'}
        </Text>
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ caption: { maxHeight: 200, marginBottom: spacing.md } });
