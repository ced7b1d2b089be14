import { crc32, deflateSync } from 'node:zlib';

type Color = readonly [red: number, green: number, blue: number];

const WIDTH = 800;
const HEIGHT = 600;
/** Each row starts with a filter byte of 0. */
const ROW_LENGTH = 1 + WIDTH * 3;
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const SUN_COLOR: Color = [252, 232, 184];
const HORIZON_COLOR: Color = [236, 190, 150];
const HILL_COLORS: Color[] = [
  [98, 138, 128],
  [58, 102, 92],
  [30, 62, 58],
];

function mixColors(from: Color, to: Color, weight: number): Color {
  if (weight <= 0) return from;
  if (weight >= 1) return to;
  return [
    from[0] + (to[0] - from[0]) * weight,
    from[1] + (to[1] - from[1]) * weight,
    from[2] + (to[2] - from[2]) * weight,
  ];
}

function drawColumn(pixels: Buffer, x: number, seed: number) {
  const skyColor: Color = [90 + 50 * Math.sin(seed * 2), 110 + 30 * Math.cos(seed * 3), 165];
  const sunOffsetX = x - 400 - 220 * Math.cos(seed * 2);
  const hills = HILL_COLORS.map((color, index) => ({
    color,
    top: 340 + index * 75 + 34 * Math.sin(x / 130 + seed + index * 2),
  }));
  for (let y = 0; y < HEIGHT; y++) {
    const sunDistance = Math.sqrt(sunOffsetX ** 2 + (y - 220) ** 2);
    let color = mixColors(mixColors(skyColor, HORIZON_COLOR, y / 380), SUN_COLOR, 56 - sunDistance);
    for (const hill of hills) color = mixColors(color, hill.color, y - hill.top);
    pixels.set(color, y * ROW_LENGTH + 1 + x * 3);
  }
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Draws hills under a sun as an 800×600 PNG. Each seed gives a different picture. */
export function drawLandscape(seed: number): Buffer<ArrayBuffer> {
  const pixels = Buffer.alloc(ROW_LENGTH * HEIGHT);
  for (let x = 0; x < WIDTH; x++) drawColumn(pixels, x, seed);
  const rgbFormat = Buffer.from([8, 2, 0, 0, 0]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), rgbFormat])),
    encodeChunk('IDAT', deflateSync(pixels)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
