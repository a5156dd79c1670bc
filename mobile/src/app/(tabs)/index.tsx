export { SearchBar as default } from '../../features/search/search-bar.tsx';
