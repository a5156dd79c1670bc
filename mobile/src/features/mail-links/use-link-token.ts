import { useLocalSearchParams } from 'expo-router';

/**
 * Returns the `#token=` of a mailed link, or an empty string. A fragment never reaches a server's log. The token changes
 * when a second link reaches the open screen.
 */
export function useLinkToken(): string {
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  return new URLSearchParams(fragment).get('token') ?? '';
}
