import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** The size of the server's largest variant. */
const MAX_EDGE_PIXELS = 2560;
const JPEG_QUALITY = 0.85;

export interface ImageSize {
  width: number;
  height: number;
}

/** Writes an image to a temporary JPEG whose longer edge is at most MAX_EDGE_PIXELS. */
export async function encodeJpeg(
  source: Parameters<typeof ImageManipulator.manipulate>[0],
): Promise<ImageSize & { uri: string }> {
  const context = ImageManipulator.manipulate(source);
  // The picker's dimensions can be 0 or ignore the EXIF orientation; the decoded ones are exact.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resized = await context.renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // Ten decoded photos would exhaust memory before the garbage collector released them.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  }
}
