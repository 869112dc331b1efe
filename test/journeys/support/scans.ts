import { PDFDocument } from '@cantoo/pdf-lib';

// One picture of 64 × 64 pixels, white on the left and black on the right, in three encodings.

// Group 4: a white and a black run of 32, then 63 lines that repeat the one above, then the end mark.
const BITS = '001' + '00011011' + '000001101010' + '11'.repeat(63) + '000000000001'.repeat(2);
const CCITT = Buffer.from(BITS.match(/.{1,8}/g).map(byte => parseInt(byte.padEnd(8, '0'), 2)));

const word = (value: number) => value.toString(16).padStart(8, '0');
const AREA = [64, 64, 0, 0].map(word).join('');
const segment = (number: number, type: string, data: string) =>
  word(number) + type + '0001' + word(data.length / 2) + data;

// A page, and on it a generic region with the same Group 4 data.
const JBIG2 = Buffer.from(
  segment(0, '30', AREA + '000000') + segment(1, '26', AREA + '0001' + CCITT.toString('hex')),
  'hex',
);

// Written by OpenJPEG's opj_compress.
const JPEG_2000 = Buffer.from(
  'AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAQAAAAEAAAQcHAAAAAAAPY29scgEAAAAAABEAAADUanAyY/9P/1EAKQAAAAAAQAAAAEAAAAAAAAAAAAAAAEAAAABAAAAAAAAAAAAAAQcBAf9SAAwAAAABAAMEBAAB/1wADUBASEhQSEhQSEhQ/2QABQABeP+QAAoAAAAAAHkAAf+T34HoIheAhSWWasst97L4YBji/v9KdDcH6kR6R/DE7uh4lYPIvLoccDsSVNUIKibPhBUTZ8IKibPhBLxmfMatu8/ANCIaDmRXCZ/0AADAYUXPwDw2nkHjfcvGRJQe/iSO/3/PwBhfpsc//wr/2Q==',
  'base64',
);

export const SCANS = [
  { data: JBIG2, Filter: 'JBIG2Decode', BitsPerComponent: 1 },
  {
    data: CCITT,
    Filter: 'CCITTFaxDecode',
    BitsPerComponent: 1,
    DecodeParms: { K: -1, Columns: 64 },
  },
  { data: JPEG_2000, Filter: 'JPXDecode', BitsPerComponent: 8 },
];

/** One page for each of `SCANS`, filled by the picture. */
export async function scannedPdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  for (const { data, ...coding } of SCANS) {
    const { node } = pdf.addPage([600, 800]);
    const image = context.stream(data, {
      Subtype: 'Image',
      Width: 64,
      Height: 64,
      ColorSpace: 'DeviceGray',
      ...coding,
    });
    const name = node.newXObject('Scan', context.register(image));
    node.addContentStream(context.register(context.stream(`600 0 0 800 0 0 cm ${name} Do`)));
  }
  return pdf.save();
}
