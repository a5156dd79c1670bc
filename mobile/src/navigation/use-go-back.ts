import { useRouter } from 'expo-router';

/** Returns a function that leaves the current screen: to the previous one, or to the list when there is none. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
