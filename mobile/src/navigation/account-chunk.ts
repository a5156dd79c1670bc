// The only entry to these screens, and only through import(). It keeps the form and phone number libraries out of the
// browser's initial download.
export { AboutScreen } from '../features/about/about-screen.tsx';
export { PrivacyScreen } from '../features/about/privacy-screen.tsx';
export { AccountScreen } from '../features/account/account-screen.tsx';
export { DeleteAccountScreen } from '../features/account/delete-account-screen.tsx';
export { CostsScreen } from '../features/costs/costs-screen.tsx';
export { GuideScreen } from '../features/guide/guide-screen.tsx';
export { ResetPasswordScreen } from '../features/mail-links/reset-password-screen.tsx';
export { UnsubscribeScreen } from '../features/mail-links/unsubscribe-screen.tsx';
export { VerifyEmailScreen } from '../features/mail-links/verify-email-screen.tsx';
export { PersonalScreen } from '../features/personal/personal-screen.tsx';
export { PlanScreen } from '../features/plan/plan-screen.tsx';
export { ContactScreen } from '../features/requests/contact-screen.tsx';
export { ConversationScreen } from '../features/requests/conversation-screen.tsx';
export { RequestsScreen } from '../features/requests/requests-screen.tsx';
export { SaveSearchScreen } from '../features/saved-searches/save-search-screen.tsx';
export { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
export { NoteScreen } from '../features/watching/note-screen.tsx';
