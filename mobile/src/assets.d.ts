// Metro resolves an imported asset to a reference that expo-image and expo-font accept.
declare module '*.svg' {
  const asset: number;
  export default asset;
}

declare module '*.woff2' {
  const asset: number;
  export default asset;
}
