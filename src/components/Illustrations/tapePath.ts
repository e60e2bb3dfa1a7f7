const TOOTH_COUNT = 3;

/** The SVG path of a strip of packing tape with a torn lower edge. */
export function getTapePath(x: number, y: number, width: number, height: number): string {
  const step = width / (2 * TOOTH_COUNT);
  const tooth = `l${-step} ${-step * 0.8}l${-step} ${step * 0.8}`;
  return `M${x} ${y}h${width}v${height}${tooth.repeat(TOOTH_COUNT)}z`;
}
