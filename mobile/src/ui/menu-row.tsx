import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon.tsx';
import { joinFacts } from './join-facts.ts';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { RADIUS, SPACE } from './theme.ts';
import { Touchable, type ActionProps } from './touchable.tsx';

interface MenuRowProps extends ActionProps {
  icon: LucideIcon;
  value?: string;
  isDestructive?: boolean;
}

export function MenuRow({ label, icon, value, isDestructive, ...action }: MenuRowProps): ReactNode {
  return (
    <Touchable {...action} label={joinFacts([label, value])} style={[layoutStyles.row, styles.row]}>
      <Icon source={icon} color={isDestructive ? 'danger' : 'brand'} />
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow, layoutStyles.spaceBetween]}>
        <Text color={isDestructive ? 'danger' : 'ink'} style={layoutStyles.shrink}>
          {label}
        </Text>
        {value && (
          <Text variant="label" weight="regular" color="muted">
            {value}
          </Text>
        )}
      </View>
      <Icon source={ChevronRightIcon} size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingVertical: 14, paddingLeft: SPACE.lg, paddingRight: SPACE.md, borderRadius: RADIUS.card },
});
