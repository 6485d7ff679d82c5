import type { ReactElement } from "react";
import Svg, { Circle, Line, Path, Rect } from "react-native-svg";

import type { PlotRecord } from "@/domain/season-report/plot-records";
import { MAX_FONT_SCALE, radii, typography } from "@/theme/tokens";
import { useColors } from "@/theme/use-theme";

import type { TimelineView } from "./timeline-view";

/** Waiting periods are next to deliveries, so that an overlap is easy to see. */
export const TIMELINE_LANES = ["fertilization", "spray", "waiting", "harvestDelivery"] as const;

/** The margin at both ends of the axis, which keeps a mark on the first or last day whole. */
export const AXIS_INSET = 6;

/** Fits a lane label at the largest font scale. */
export const LANE_HEIGHT = typography.caption.lineHeight * MAX_FONT_SCALE;

const SPAN_HEIGHT = 14;

type TimelineLanesProps = {
  readonly view: TimelineView;
  readonly width: number;
};

export function TimelineLanes({ view, width }: TimelineLanesProps): ReactElement {
  const colors = useColors();
  const height = TIMELINE_LANES.length * LANE_HEIGHT;
  const getX = (position: number): number =>
    AXIS_INSET + position * Math.max(width - 2 * AXIS_INSET, 0);
  const getY = (lane: (typeof TIMELINE_LANES)[number]): number =>
    (TIMELINE_LANES.indexOf(lane) + 0.5) * LANE_HEIGHT;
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
  switch (type) {
    case "spray":
      // The outline separates sprays that are only days apart.
      return <Circle stroke={colors.background} cx={x} cy={y} r={4} fill={colors.textPrimary} />;
    case "fertilization":
      return <Rect x={x - 4.5} y={y - 4.5} width={9} height={9} rx={2} fill={colors.success} />;
    case "harvestDelivery":
      return <Path d={`M${x} ${y - 6}l6 6-6 6-6-6z`} fill={colors.info} />;
  }
}
