import { useRouter } from 'expo-router';

/** Returns a function that closes every screen above the tabs, and shows the tab at `href`. */
export function useOpenTab(): (href: string) => void {
  const router = useRouter();
  return (href) => (router.canDismiss() ? router.dismissTo(href) : router.navigate(href));
}
