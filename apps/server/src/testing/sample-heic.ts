import { SAMPLE_DEVICE } from './media-samples';
import { FRAME_HEIGHT, FRAME_WIDTH } from './sample-frames';

/** The marked picture, encoded once with x265, since sharp cannot write HEIC. */
const TILE_CONFIG = Buffer.from(
  'AQFgAAAAkAAAAAAAHvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAHpWYCaEAAQAoQgEBAWAAAAMA' +
    'kAAAAwAAAwAeoDCBBZZWaSTK8BaAgAAAAwCAAAAMhKIAAQAHRAHBcrQiQA==',
  'base64',
);
const TILE = Buffer.from(
  'AAAAKygBrx2ACWaPMB/+OYP5S8LmnTXN/yUHuEtf0ZR5v7/3XO/awk+bVYpuM4A=',
  'base64',
);
const EXIF = Buffer.from(
  `\0\0\0\x06Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x0f\0\x02\0\0\0\x0a\0\0\0\x1a\0\0\0\0${SAMPLE_DEVICE}\0`,
  'latin1',
);

export interface HeicOptions {
  /** As stored. The marked picture repeats over it, in tiles as a phone writes them. */
  width?: number;
  height?: number;
  /** Pixels cut from each side. */
  inset?: number;
  /** Anticlockwise. */
  quarterTurns?: number;
  mirror?: 'top to bottom' | 'left to right';
  profile?: Buffer;
}

type Part = Buffer | string | Part[];

function bytesOf(part: Part): Buffer {
  if (Array.isArray(part)) return Buffer.concat(part.map(bytesOf));
  return typeof part === 'string' ? Buffer.from(part, 'latin1') : part;
}

function numbers(size: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(size * values.length);
  values.forEach((value, index) => bytes.writeUIntBE(value, index * size, size));
  return bytes;
}

function box(type: string, ...parts: Part[]): Buffer {
  const body = bytesOf(parts);
  return bytesOf([numbers(4, body.length + 8), type, body]);
}

const VERSION_0 = numbers(4, 0);
const [GRID_ID, EXIF_ID, FIRST_TILE_ID] = [1, 2, 3];

function gridProperties(width: number, height: number, options: HeicOptions): Buffer[] {
  const { inset, quarterTurns = 0, mirror, profile } = options;
  return [
    box('ispe', VERSION_0, numbers(4, width, height)),
    profile && box('colr', 'prof', profile),
    inset && box('clap', numbers(4, width - 2 * inset, 1, height - 2 * inset, 1, 0, 1, 0, 1)),
    box('irot', numbers(1, quarterTurns)),
    mirror && box('imir', numbers(1, mirror === 'left to right' ? 1 : 0)),
  ].filter((property) => Buffer.isBuffer(property));
}

/** A HEIC with EXIF. With no options it is the marked picture once. */
export function sampleHeic(options: HeicOptions = {}): Buffer {
  const { width = FRAME_WIDTH, height = FRAME_HEIGHT } = options;
  const [columns, rows] = [Math.ceil(width / FRAME_WIDTH), Math.ceil(height / FRAME_HEIGHT)];
  const tileIds = Array.from({ length: columns * rows }, (_, index) => FIRST_TILE_ID + index);
  const grid = bytesOf([numbers(1, 0, 0, rows - 1, columns - 1), numbers(2, width, height)]);
  const items = [
    { id: GRID_ID, type: 'grid', data: grid },
    { id: EXIF_ID, type: 'Exif', data: EXIF },
    ...tileIds.map((id) => ({ id, type: 'hvc1', data: TILE })),
  ];
  const ofTiles = [
    box('hvcC', TILE_CONFIG),
    box('ispe', VERSION_0, numbers(4, FRAME_WIDTH, FRAME_HEIGHT)),
  ];
  const ofGrid = gridProperties(width, height, options);
  const association = (id: number, first: number, { length }: Buffer[]): Part => [
    numbers(2, id),
    numbers(1, length, ...Array.from({ length }, (_, index) => 0x80 | (first + index))),
  ];

  function header(dataStart: number): Buffer {
    let offset = dataStart;
    const locations = items.map(({ id, data }) => [
      numbers(2, id, 0, 1),
      numbers(4, (offset += data.length) - data.length, data.length),
    ]);
    const entries = items.map(({ id, type }) =>
      box('infe', numbers(1, 2, 0, 0, id === GRID_ID ? 0 : 1), numbers(2, id, 0), type, '\0'),
    );
    const associations = [
      association(GRID_ID, ofTiles.length + 1, ofGrid),
      ...tileIds.map((id) => association(id, 1, ofTiles)),
    ];
    const references = [
      box('dimg', numbers(2, GRID_ID, tileIds.length, ...tileIds)),
      box('cdsc', numbers(2, EXIF_ID, 1, GRID_ID)),
    ];
    const meta = [
      box('hdlr', numbers(4, 0, 0), 'pict', Buffer.alloc(13)),
      box('pitm', VERSION_0, numbers(2, GRID_ID)),
      box('iloc', VERSION_0, numbers(2, 0x4400, items.length), locations),
      box('iinf', VERSION_0, numbers(2, items.length), entries),
      box('iref', VERSION_0, references),
      box(
        'iprp',
        box('ipco', ofTiles, ofGrid),
        box('ipma', VERSION_0, numbers(4, associations.length), associations),
      ),
    ];
    return bytesOf([box('ftyp', 'heic', VERSION_0, 'mif1heic'), box('meta', VERSION_0, meta)]);
  }

  return bytesOf([header(header(0).length + 8), box('mdat', ...items.map(({ data }) => data))]);
}
