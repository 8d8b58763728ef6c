import {FONT_FAMILY} from '../../src/theme';

const FONTS = [
  {family: FONT_FAMILY, weight: '400', url: '/fonts/Inter_400Regular.ttf'},
  {family: FONT_FAMILY, weight: '500', url: '/fonts/Inter_500Medium.ttf'},
  {family: FONT_FAMILY, weight: '600', url: '/fonts/Inter_600SemiBold.ttf'},
  {family: FONT_FAMILY, weight: '700', url: '/fonts/Inter_700Bold.ttf'},
  {family: 'MaterialDesignIcons', weight: '400', url: '/fonts/MaterialDesignIcons.ttf'},
];

/** Loads the fonts that the native projects bundle. */
export async function loadFonts(): Promise<void> {
  const faces = FONTS.map(({family, weight, url}) => new FontFace(family, `url(${url})`, {weight}));
  for (const face of await Promise.all(faces.map(unloaded => unloaded.load()))) {
    document.fonts.add(face);
  }
}
