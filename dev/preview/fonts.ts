import gelasio700 from '@fontsource/gelasio/700.css?inline';
import inter400 from '@fontsource/inter/400.css?inline';
import inter500 from '@fontsource/inter/500.css?inline';
import inter600 from '@fontsource/inter/600.css?inline';
import inter700 from '@fontsource/inter/700.css?inline';
import inter800 from '@fontsource/inter/800.css?inline';
import emoji400 from '@fontsource/noto-color-emoji/400.css?inline';

/**
 * Installs bundled fonts under the names of a phone's system fonts, which a desktop may lack.
 * react-native-web's system font stack lists "Segoe UI" and then Roboto.
 */
export function installFonts(): void {
  const inter = [inter400, inter500, inter600, inter700, inter800].join('');
  // Only the WOFF files have the COLR table that Chromium draws colour glyphs from.
  const emoji = emoji400.replace(/url\([^)]+\)\s*format\(.woff2.\),/g, '');
  const facesByFamily = {
    Inter: inter,
    'Noto Color Emoji': emoji,
    'Segoe UI': inter,
    Roboto: emoji,
    Georgia: gelasio700,
  };
  const style = document.createElement('style');
  style.textContent = Object.entries(facesByFamily)
    .map(([family, faces]) => faces.replace(/font-family:[^;]+/g, `font-family:'${family}'`))
    .join('');
  document.head.append(style);
}
