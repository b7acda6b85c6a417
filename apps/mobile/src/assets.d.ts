// Metro turns an imported picture into a source for `Image`.
declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
