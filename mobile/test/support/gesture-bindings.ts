// Replaces the module of react-native-gesture-handler that needs the native runtime of react-native-worklets.
export const installUIRuntimeBindings = jest.fn();
