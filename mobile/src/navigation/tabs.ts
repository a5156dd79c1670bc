import MapIcon from 'lucide-react-native/icons/map';
import SearchIcon from 'lucide-react-native/icons/search';
import UserRoundIcon from 'lucide-react-native/icons/user-round';

export const TABS = [
  { name: 'index', href: '/', icon: SearchIcon },
  { name: 'map', href: '/map', icon: MapIcon },
  { name: 'personal', href: '/personal', icon: UserRoundIcon },
] as const;

export interface TabBarProps {
  activeTabName: string | undefined;
  onTabPress: (name: string) => void;
}
