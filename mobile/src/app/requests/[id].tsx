export { ConversationScreen as default } from '../../navigation/account-screens.ts';
