import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `action` is defined and the screen is focused, Android's back button runs it instead of navigating. */
export function useBackAction(action: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!action || !isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      action();
      return true;
    });
    return () => subscription.remove();
  }, [action, isFocused]);
}
