// The app's look: colours, sizes and type.
export * from './font-files';
export * from './palette';
export * from './styles';
export * from './tokens';
