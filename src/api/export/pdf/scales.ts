import { MM_PER_FOOT, MM_PER_INCH, MM_PER_METER, type UnitSystem } from '../../units/conversion';
import { formatLength } from '../../units/formatLength';
import { PDF_FONTS, type PageBlock } from './blocks';
import type { Palette } from './palette';
import { renderRectangle, renderText } from './svg';

const POINTS_PER_MM = 72 / MM_PER_INCH;

/** Model length per paper length, from the largest scale to the smallest. */
const SCALE_RATIOS: Record<UnitSystem, readonly number[]> = {
  imperial: [8, 12, 16, 24, 32, 48, 64, 96, 128, 192, 240, 360, 480, 600, 720, 1200, 2400, 4800],
  metric: [10, 20, 25, 50, 100, 200, 250, 500, 1000, 2000, 5000],
};
/** The scale at which plan reviewers expect plans and elevations, where it fits. */
export const PERMIT_SCALE_RATIOS: Record<UnitSystem, number> = { imperial: 48, metric: 50 };
/** Paper inches per foot. Smaller scales are an engineer's, and are written as feet per inch. */
const ARCHITECT_SCALES: Partial<Record<number, string>> = {
  8: '1 1/2',
  12: '1',
  16: '3/4',
  24: '1/2',
  32: '3/8',
  48: '1/4',
  64: '3/16',
  96: '1/8',
  128: '3/32',
  192: '1/16',
};

const BAR_SEGMENT_COUNT = 4;
const BAR_HEIGHT_PT = 3;
const MAX_BAR_WIDTH_PT = 100;
const BAR_LENGTHS: Record<UnitSystem, { symbol: string; unitMm: number; counts: number[] }> = {
  imperial: { symbol: "'", unitMm: MM_PER_FOOT, counts: [400, 200, 100, 40, 20, 16, 8, 4, 2, 1] },
  metric: { symbol: ' m', unitMm: MM_PER_METER, counts: [100, 40, 20, 10, 4, 2, 1, 0.4, 0.2] },
};

export function listScaleRatios(units: UnitSystem, minRatio = 0): number[] {
  return SCALE_RATIOS[units].filter((ratio) => ratio >= minRatio);
}

export function getPointsPerModelMm(ratio: number): number {
  return POINTS_PER_MM / ratio;
}

/** `1/4" = 1'-0"`, `1" = 20'-0"` or `1:50`. */
export function formatScale(ratio: number, units: UnitSystem): string {
  if (units === 'metric') return `1:${ratio}`;
  const inches = ARCHITECT_SCALES[ratio];
  return inches ? `${inches}" = 1'-0"` : `1" = ${formatLength(ratio * MM_PER_INCH, units)}`;
}

/** A graphic scale, which stays true when the sheet is copied at another size. */
export function createScaleBar(
  ratio: number,
  units: UnitSystem,
  palette: Palette,
): PageBlock & { widthPt: number } {
  const { symbol, unitMm, counts } = BAR_LENGTHS[units];
  const unitPt = unitMm * getPointsPerModelMm(ratio);
  const unitCount =
    counts.find((count) => count * unitPt <= MAX_BAR_WIDTH_PT) ?? Math.min(...counts);
  const widthPt = unitCount * unitPt;
  const width = widthPt / BAR_SEGMENT_COUNT;
  const segments = Array.from({ length: BAR_SEGMENT_COUNT }, (_, index) =>
    renderRectangle(
      { x: index * width, y: 0, width, height: BAR_HEIGHT_PT },
      { fill: index % 2 === 0 ? 'solidFill' : 'paperFill', stroke: 'text' },
      palette,
    ),
  );
  const font = PDF_FONTS.caption;
  const y = BAR_HEIGHT_PT + font.sizePt;
  const labels = [
    renderText('0', { x: 0, y }, font, palette),
    renderText(`${unitCount}${symbol}`, { x: widthPt, y }, { ...font, anchor: 'end' }, palette),
  ];
  return { svg: [...segments, ...labels].join(''), widthPt, heightPt: y + font.sizePt / 2 };
}
