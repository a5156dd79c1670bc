import HouseIcon from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon.tsx';
import { layoutStyles } from './layout.ts';
import { Text } from './text.tsx';
import { createStyles, SPACE } from './theme.ts';

export function Logo(): ReactNode {
  const styles = useStyles();
  return (
    <View style={layoutStyles.row}>
      <View style={styles.mark}>
        <Icon source={HouseIcon} color="onBrand" />
      </View>
      <Text variant="title" color="brand">
        Aste
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  mark: { padding: SPACE.sm, borderRadius: 10, backgroundColor: colors.brand },
}));
