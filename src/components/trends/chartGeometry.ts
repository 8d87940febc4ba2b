import { type ScaleLinear, scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import type { Interval, ValueRange } from "@/domain/history/samples";
import { splitAtGaps, type TrendColumn } from "@/domain/history/trend";

export type Scale = ScaleLinear<number, number>;

/** In points. A shorter interval is widened to this, so that it stays visible. */
const MIN_INTERVAL_WIDTH = 2;

/** In points. A wider column is drawn as a flat band, because a slope would be an invented shape. */
const MAX_SLOPED_COLUMN_WIDTH = 12;
/** In points. A taller band is a dip or a peak rather than a line. */
const MIN_SPIKE_HEIGHT = 4;

/** In displayed units. It also keeps sensor noise from filling the height. */
const BOUND_STEP = 10;

export function createTimeScale({ start, end }: Interval, width: number): Scale {
  return scaleLinear([start, end], [0, width]).clamp(true);
}

/** Returns round bounds that hold `values` and stay within `limits`. */
export function getValueBounds(values: ValueRange, limits: ValueRange): ValueRange {
  // Constant values get a margin, so that they are not drawn on the frame.
  const margin = values.min === values.max ? 1 : 0;
  const [min = 0, max = 0] = scaleLinear()
    .domain([values.min - margin, values.max + margin])
    .nice(4)
    .domain();
  return {
    min: Math.max(Math.floor(min / BOUND_STEP) * BOUND_STEP, limits.min),
    max: Math.min(Math.ceil(max / BOUND_STEP) * BOUND_STEP, limits.max),
  };
}

interface ChartPoint extends ValueRange {
  x: number;
}

/** A line reaches both ends of its segment. A narrow column is one point, which bounds their count. */
function getSegmentPoints(columns: TrendColumn[], timeScale: Scale): ChartPoint[] {
  return columns.flatMap(({ start, end, min, max, containsGap }, index) => {
    const isWide = timeScale(end) - timeScale(start) > MAX_SLOPED_COLUMN_WIDTH;
    let times = [(start + end) / 2];
    if (isWide && !containsGap) times = [start, end];
    else if (columns.length > 1 && index === 0) times = [start];
    else if (columns.length > 1 && index === columns.length - 1) times = [end];
    return times.map((time) => ({ x: timeScale(time), min, max }));
  });
}

interface SeriesPaths {
  /** The band between each column's minimum and maximum. It is a line where they are close. */
  envelope: string;
  /** The area below the band. */
  fill: string;
  /** The lone readings, dips and peaks beside a gap, whose band would otherwise cover them. */
  edgeMarks: string;
}

export function createSeriesPaths(
  columns: readonly TrendColumn[],
  timeScale: Scale,
  getY: (value: number) => number,
  baselineY: number,
): SeriesPaths {
  const segments = splitAtGaps(columns).map((segment) => getSegmentPoints(segment, timeScale));
  const createPath = (getUpperY: (point: ChartPoint) => number): string => {
    const generateArea = area<ChartPoint>(
      ({ x }) => x,
      ({ min }) => getY(min),
      getUpperY,
    ).digits(1);
    return segments.map((points) => generateArea(points)).join("");
  };
  const isSpike = ({ min, max }: ChartPoint): boolean => getY(min) - getY(max) > MIN_SPIKE_HEIGHT;
  const edgeMarks = segments
    .flatMap((points) =>
      points.length === 1 ? points : [...points.slice(0, 1), ...points.slice(-1)].filter(isSpike),
    )
    .map(({ x, min, max }) => `M${x},${getY(min)}V${getY(max)}`)
    .join("");
  return {
    envelope: createPath(({ max }) => getY(max)),
    fill: createPath(() => baselineY),
    edgeMarks,
  };
}

/**
 * Returns the horizontal extent of each interval, at least `MIN_INTERVAL_WIDTH` wide and without
 * overlap. Intervals with no room left are omitted, which bounds the result by the width.
 */
export function layOutIntervals<Item extends Interval>(
  intervals: readonly Item[],
  timeScale: Scale,
): { interval: Item; left: number; width: number }[] {
  const maxLeft = timeScale(Number.MAX_SAFE_INTEGER) - MIN_INTERVAL_WIDTH;
  const extents = [];
  let previousRight = 0;
  for (const interval of intervals) {
    const right = timeScale(interval.end);
    const left = Math.max(Math.min(timeScale(interval.start), maxLeft), previousRight);
    if (left > maxLeft || left - right >= MIN_INTERVAL_WIDTH) continue;
    const width = Math.max(right - left, MIN_INTERVAL_WIDTH);
    extents.push({ interval, left, width });
    previousRight = left + width;
  }
  return extents;
}

/** Returns one full-height rectangle for each of `extents`. */
export function createBandPath(
  extents: readonly { left: number; width: number }[],
  height: number,
): string {
  return extents.map(({ left, width }) => `M${left},0h${width}V${height}H${left}Z`).join("");
}
