export { NoteScreen as default } from '../../navigation/account-screens.ts';
