/** Positions appointments on a timeline of wall-clock minutes. */
import { findOverlaps, type OverlapCandidate } from './appointments';
import { SLOT_MINUTES, WORKDAY_START_MINUTE } from './appointmentTimes';
import { type ClinicDate, MINUTES_PER_DAY, toWallTime } from './clinicTime';

// A shorter appointment is drawn this long, so that it can be read and pressed.
const MIN_BLOCK_MINUTES = SLOT_MINUTES;
const WORKDAY_END_MINUTE = 18 * 60;

interface Segment<Row> {
  appointment: Row;
  startMinute: number;
  endMinute: number;
}

export interface TimelineBlock<Row> extends Segment<Row> {
  columnIndex: number;
  /** The block extends over the free columns to its right. */
  columnSpan: number;
  columnCount: number;
  /** Counts real overlaps. Blocks can share their width without one. */
  overlapCount: number;
}

function clipToDate<Row extends OverlapCandidate>(
  appointment: Row,
  date: ClinicDate,
  timeZone: string,
): Segment<Row> {
  const start = toWallTime(appointment.starts_at, timeZone);
  const end = toWallTime(appointment.ends_at, timeZone);
  const clippedStart = start.date < date ? 0 : start.minuteOfDay;
  const clippedEnd = end.date > date ? MINUTES_PER_DAY : end.minuteOfDay;
  const startMinute = Math.min(clippedStart, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(clippedEnd, startMinute + MIN_BLOCK_MINUTES);
  return { appointment, startMinute, endMinute };
}

function isColumnFree<Row>(column: Segment<Row>[], segment: Segment<Row>): boolean {
  return column.every(
    (other) => other.endMinute <= segment.startMinute || segment.endMinute <= other.startMinute,
  );
}

/** Split sortedSegments into runs that are connected by intersections. */
function splitIntoClusters<Row>(sortedSegments: Segment<Row>[]): Segment<Row>[][] {
  const clusters: Segment<Row>[][] = [];
  let clusterEndMinute = 0;
  for (const segment of sortedSegments) {
    if (segment.startMinute >= clusterEndMinute) {
      clusters.push([]);
    }
    clusters[clusters.length - 1].push(segment);
    clusterEndMinute = Math.max(clusterEndMinute, segment.endMinute);
  }
  return clusters;
}

/** Put each segment in the leftmost free column. */
function splitIntoColumns<Row>(cluster: Segment<Row>[]): Segment<Row>[][] {
  const columns: Segment<Row>[][] = [];
  for (const segment of cluster) {
    const freeColumn = columns.find((column) => isColumnFree(column, segment));
    if (freeColumn) {
      freeColumn.push(segment);
    } else {
      columns.push([segment]);
    }
  }
  return columns;
}

/** Return one block per appointment, earliest first. Each appointment must cover date. */
export function layOutDay<Row extends OverlapCandidate>(
  appointments: Row[],
  date: ClinicDate,
  timeZone: string,
): TimelineBlock<Row>[] {
  const segments = appointments
    .map((appointment) => clipToDate(appointment, date, timeZone))
    .sort(
      (left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute,
    );

  return splitIntoClusters(segments).flatMap((cluster) => {
    const columns = splitIntoColumns(cluster);
    const clusterAppointments = cluster.map(({ appointment }) => appointment);
    return cluster.map((segment) => {
      const columnIndex = columns.findIndex((column) => column.includes(segment));
      const occupiedIndex = columns.findIndex(
        (column, index) => index > columnIndex && !isColumnFree(column, segment),
      );
      return {
        ...segment,
        columnIndex,
        columnSpan: (occupiedIndex === -1 ? columns.length : occupiedIndex) - columnIndex,
        columnCount: columns.length,
        overlapCount: findOverlaps(segment.appointment, clusterAppointments).length,
      };
    });
  });
}

/**
 * Return the minute at which a timeline opens: the hour before currentMinute during working hours,
 * which blocks extend, and otherwise the first block. currentMinute is null except for today.
 */
export function getInitialMinute(blocks: Segment<unknown>[], currentMinute: number | null): number {
  // A block that starts at minute 0 usually continues from the day before.
  const daytimeBlocks = blocks.filter(({ startMinute }) => startMinute > 0);
  const relevantBlocks = daytimeBlocks.length > 0 ? daytimeBlocks : blocks;
  const startMinutes = relevantBlocks.map(({ startMinute }) => startMinute);
  const endMinutes = relevantBlocks.map(({ endMinute }) => endMinute);
  if (
    currentMinute !== null &&
    currentMinute >= Math.min(WORKDAY_START_MINUTE, ...startMinutes) &&
    currentMinute <= Math.max(WORKDAY_END_MINUTE, ...endMinutes)
  ) {
    return Math.max(0, Math.floor(currentMinute / 60) - 1) * 60;
  }
  return blocks.length > 0 ? Math.min(...startMinutes) : WORKDAY_START_MINUTE;
}
