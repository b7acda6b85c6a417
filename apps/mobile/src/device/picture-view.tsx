// Shows a picture that Skia has recorded. Import it only from behind the ink's `drawing-kit.ts`.
export { SkiaPictureView as PictureView } from '@shopify/react-native-skia';
