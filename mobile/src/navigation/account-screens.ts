import { preloadCatalogueScreens } from './catalogue-screens.ts';
import { createLazyScreen } from './lazy-screen.tsx';

const loadChunk = () => import('./account-chunk.ts').finally(preloadCatalogueScreens);

export const AboutScreen = createLazyScreen(loadChunk, 'AboutScreen');
export const AccountScreen = createLazyScreen(loadChunk, 'AccountScreen');
export const ContactScreen = createLazyScreen(loadChunk, 'ContactScreen');
export const ConversationScreen = createLazyScreen(loadChunk, 'ConversationScreen');
export const CostsScreen = createLazyScreen(loadChunk, 'CostsScreen');
export const DeleteAccountScreen = createLazyScreen(loadChunk, 'DeleteAccountScreen');
export const GuideScreen = createLazyScreen(loadChunk, 'GuideScreen');
export const NoteScreen = createLazyScreen(loadChunk, 'NoteScreen');
export const PersonalScreen = createLazyScreen(loadChunk, 'PersonalScreen');
export const PlanScreen = createLazyScreen(loadChunk, 'PlanScreen');
export const PrivacyScreen = createLazyScreen(loadChunk, 'PrivacyScreen');
export const RequestsScreen = createLazyScreen(loadChunk, 'RequestsScreen');
export const ResetPasswordScreen = createLazyScreen(loadChunk, 'ResetPasswordScreen');
export const SaveSearchScreen = createLazyScreen(loadChunk, 'SaveSearchScreen');
export const SignInScreen = createLazyScreen(loadChunk, 'SignInScreen');
export const UnsubscribeScreen = createLazyScreen(loadChunk, 'UnsubscribeScreen');
export const VerifyEmailScreen = createLazyScreen(loadChunk, 'VerifyEmailScreen');
