export { PersonalScreen as default } from '../../features/personal/personal-screen.tsx';
