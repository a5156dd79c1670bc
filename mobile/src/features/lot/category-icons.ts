import type { Category } from '@aste/domain/property';
import type { LucideIcon } from 'lucide-react-native';
import FactoryIcon from 'lucide-react-native/icons/factory';
import HouseIcon from 'lucide-react-native/icons/house';
import StoreIcon from 'lucide-react-native/icons/store';
import TreesIcon from 'lucide-react-native/icons/trees';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  residential: HouseIcon,
  commercial: StoreIcon,
  land: TreesIcon,
  industrial: FactoryIcon,
};
