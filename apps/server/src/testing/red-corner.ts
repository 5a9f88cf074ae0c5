import sharp from 'sharp';

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right'];

/** Where the red quarter of a sample picture has ended up. */
export async function redCorner(path: string): Promise<string> {
  const pixels = await sharp(path).resize(2, 2, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return CORNERS.filter((_, index) => pixels.readUInt8(index * 3) > 128).join(' and ');
}
