import type { ReactElement } from "react";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import type { PlotRecord } from "@/domain/season-report/plot-records";
import { radii } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import type { TimelineView } from "./timeline-view";

/** Waiting periods are next to deliveries, so that an overlap is easy to see. */
export const TIMELINE_LANES = ["fertilization", "spray", "waiting", "harvestDelivery"] as const;

/** The margin at both ends of the axis, which keeps a mark on the first or last day whole. */
export const AXIS_INSET = 6;

const SPAN_HEIGHT = 14;

type TimelinePlotAreaProps = {
  readonly view: TimelineView;
  readonly width: number;
  readonly laneHeight: number;
};

export function TimelinePlotArea({ view, width, laneHeight }: TimelinePlotAreaProps): ReactElement {
  const colors = useColors();
  const height = TIMELINE_LANES.length * laneHeight;
  const getX = (position: number): number =>
    AXIS_INSET + position * Math.max(width - 2 * AXIS_INSET, 0);
  const getY = (lane: (typeof TIMELINE_LANES)[number]): number =>
    (TIMELINE_LANES.indexOf(lane) + 0.5) * laneHeight;
  return (
    <Svg width={width} height={height}>
      {TIMELINE_LANES.map((lane) => (
        <Line
          key={lane}
          x1={0}
          x2={width}
          y1={getY(lane)}
          y2={getY(lane)}
          stroke={colors.divider}
        />
      ))}
      {view.waitingSpans.map(({ start, end }) => (
        <Rect
          key={start}
          x={getX(start)}
          y={getY("waiting") - SPAN_HEIGHT / 2}
          width={getX(end) - getX(start)}
          height={SPAN_HEIGHT}
          rx={radii.mark}
          fill={colors.warningBackground}
        />
      ))}
      {view.todayPosition !== undefined && (
        <Path
          d={`M${getX(view.todayPosition)} 0V${height}`}
          stroke={colors.inputBorder}
          strokeDasharray="3 3"
        />
      )}
      {view.marks.map(({ record, position }) => (
        <RecordMark key={record.id} type={record.type} x={getX(position)} y={getY(record.type)} />
      ))}
    </Svg>
  );
}

type RecordMarkProps = {
  readonly type: PlotRecord["type"];
  readonly x: number;
  readonly y: number;
};

function RecordMark({ type, x, y }: RecordMarkProps): ReactElement {
  const colors = useColors();
  // The outline separates marks that overlap.
  const outline = { stroke: colors.background, strokeWidth: 1 };
  switch (type) {
    case "spray":
      return <Circle {...outline} cx={x} cy={y} r={4} fill={colors.textPrimary} />;
    case "fertilization":
      return (
        <Rect
          {...outline}
          x={x - 4.5}
          y={y - 4.5}
          width={9}
          height={9}
          rx={2}
          fill={colors.success}
        />
      );
    case "harvestDelivery":
      return <Path {...outline} d={`M${x} ${y - 6}l6 6-6 6-6-6z`} fill={colors.info} />;
  }
}
