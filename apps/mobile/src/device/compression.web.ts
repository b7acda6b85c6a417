// A browser compresses in the worker that writes its files.
export { deflateAside } from './files.web';
