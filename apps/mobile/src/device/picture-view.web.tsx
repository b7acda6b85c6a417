// Shows a picture that Skia has recorded. Skia's own view needs WebGL, so without that it is drawn in software.
import { AlphaType, ColorType, Skia, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { useLayoutEffect, useRef } from 'react';

interface PictureViewProps {
  picture: SkPicture;
  style: { position: 'absolute'; top: number; width: number; height: number };
}

function SoftwarePictureView({ picture, style }: PictureViewProps) {
  const view = useRef<HTMLCanvasElement>(null);
  const [width, height] = [
    Math.ceil(style.width * devicePixelRatio),
    Math.ceil(style.height * devicePixelRatio),
  ];
  useLayoutEffect(() => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error('There is not enough memory to draw.');
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(devicePixelRatio, devicePixelRatio);
    canvas.drawPicture(picture);
    const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = new Uint8ClampedArray(canvas.readPixels(0, 0, format) as Uint8Array);
    surface.dispose();
    view.current?.getContext('2d')?.putImageData(new ImageData(pixels, width), 0, 0);
  }, [picture, width, height]);
  return <canvas ref={view} width={width} height={height} style={style} />;
}

function hasWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}

export const PictureView = hasWebGl() ? SkiaPictureView : SoftwarePictureView;
