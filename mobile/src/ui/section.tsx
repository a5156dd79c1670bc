import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

interface SectionProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Uses a smaller title, for a group of form fields. */
  isCompact?: boolean;
  children: ReactNode;
}

export function Section({ title, accessory, isCompact, children }: SectionProps): ReactNode {
  return (
    <View style={isCompact ? styles.compactSection : styles.section}>
      <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text role="heading" aria-level={2} variant={isCompact ? 'body' : 'section'} weight="semibold">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.md }, compactSection: { gap: SPACE.sm } });
