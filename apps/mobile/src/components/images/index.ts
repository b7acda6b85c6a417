// Adding images and showing them.
export * from './add-image-menu';
export { StoredImage } from './picture';
