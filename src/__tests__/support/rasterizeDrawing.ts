import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Runs `draw` on a black square of `size` pixels. Returns a function from x and y to `#RRGGBB`. */
export function rasterizeDrawing(size, draw) {
  const surface = Skia.Surface.Make(size, size);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('black'));
  draw(canvas);
  const pixels = canvas.readPixels(0, 0, {
    width: size,
    height: size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  surface.dispose();

  return (x, y) => {
    const offset = 4 * (Math.floor(y) * size + Math.floor(x));
    const rgb = Buffer.from(pixels.subarray(offset, offset + 3));
    return `#${rgb.toString('hex').toUpperCase()}`;
  };
}
