// Metro turns an imported picture or font into a source for `Image` or `useFonts`.
declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

declare module '*.ttf' {
  const source: import('expo-font').FontSource;
  export default source;
}

// Any other file becomes something that expo-asset can fetch.
declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module '*.zip' {
  const asset: number | string;
  export default asset;
}
