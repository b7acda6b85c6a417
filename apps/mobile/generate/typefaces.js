// The app's fonts without their ligatures. Those would draw a typed `a => b` or `a != b` as other signs, and
// React Native cannot turn them off on a phone.
const { readFileSync } = require('node:fs');

const subsetFont = require('subset-font');

/** Kerning, accents, a language's own letter forms, and fractions typed with the fraction slash. */
const FEATURES = ['kern', 'mark', 'mkmk', 'ccmp', 'locl', 'frac', 'numr', 'dnom'];
/** The entries of a font's name table that hold its licence. */
const LICENCE_NAMES = [13, 14];

exports.TYPEFACES = [
  'inter/400Regular/Inter_400Regular.ttf',
  'inter/400Regular_Italic/Inter_400Regular_Italic.ttf',
  'inter/500Medium/Inter_500Medium.ttf',
  'inter/600SemiBold/Inter_600SemiBold.ttf',
  'inter/600SemiBold_Italic/Inter_600SemiBold_Italic.ttf',
  'jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
].map((path) => require.resolve(`@expo-google-fonts/${path}`));

exports.withoutLigatures = (path) =>
  subsetFont(readFileSync(path), null, {
    keepAllGlyphs: true,
    keepFeatures: FEATURES,
    preserveNameIds: LICENCE_NAMES,
    notdefOutline: true,
  });
