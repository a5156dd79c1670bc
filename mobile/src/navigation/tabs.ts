import MapIcon from 'lucide-react-native/icons/map';
import SearchIcon from 'lucide-react-native/icons/search';
import UserRoundIcon from 'lucide-react-native/icons/user-round';

export const TABS = [
  { name: 'index', href: '/', icon: SearchIcon, hasSearch: true },
  { name: 'map', href: '/map', icon: MapIcon, hasSearch: true },
  { name: 'personal', href: '/personal', icon: UserRoundIcon, hasSearch: false },
] as const;
