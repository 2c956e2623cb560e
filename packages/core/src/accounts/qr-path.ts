import { encode } from 'uqr';

/** A QR code as an SVG path in a square of `size` units, its quiet margin included. */
export function qrPath(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const darkRuns = data.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ index: x, 0: run }) => `M${x} ${y}h${run.length}v1H${x}z`,
    ),
  );
  return { size, path: darkRuns.join('') };
}
