import type { LucideIcon } from 'lucide-react-native';
import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, RADIUS, SPACE, TOUCH_TARGET } from './theme.ts';
import { Touchable, type ActionProps } from './touchable.tsx';

interface ChipProps extends ActionProps {
  icon?: LucideIcon;
  /** When defined, the chip is a checkbox. */
  isSelected?: boolean;
  /** The chip stands for an active value, and `onPress` removes it. */
  isRemovable?: boolean;
  /** Shares the width of the row with its siblings. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, icon, isSelected, isRemovable, isStretched, style, ...action }: ChipProps): ReactNode {
  const { t } = useTexts(commonTexts);
  const styles = useStyles();
  const color = isSelected || isRemovable ? 'brand' : 'ink';
  return (
    <Touchable
      {...action}
      {...(isSelected !== undefined && { role: 'checkbox', 'aria-checked': isSelected })}
      label={isRemovable ? t('remove', { name: label }) : label}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && styles.selected,
          isRemovable && styles.removable,
        ]}
      >
        {icon && <Icon source={icon} size={18} color={color} />}
        <Text variant="label" color={color} style={[styles.label, isStretched && styles.stretchedLabel]}>
          {label}
        </Text>
        {isSelected && !isStretched && <Icon source={CheckIcon} size={16} color={color} />}
        {isRemovable && <Icon source={XIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surface,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: 6 },
  stretchedLabel: { textAlign: 'center' },
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.brandTint,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  removable: { borderColor: colors.brandTint, backgroundColor: colors.brandTint },
}));
