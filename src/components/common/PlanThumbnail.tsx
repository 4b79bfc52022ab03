import { useId, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { getRegionEdges } from '../../api/geometry/outline';
import { getBounds, getRings, type Bounds } from '../../api/geometry/polygon';
import type { SectionGeometry } from '../../api/project/sectionSchema';
import { FillingSvg } from './FillingSvg';
import { useColors } from './theme';

// Sizes are shares of the deck's longer side, so that every thumbnail has the same line weights.
const MARGIN_RATIO = 0.07;
const WALL_WIDTH_RATIO = 0.045;
const OUTLINE_WIDTH_RATIO = 0.016;
const HATCH_WIDTH_RATIO = 0.006;
const HATCH_SPACING_RATIO = 1 / 16;

interface PlanThumbnailProps {
  sections: readonly SectionGeometry[];
  width?: DimensionValue;
  height: number;
}

function createOutlinePath(sections: readonly SectionGeometry[]): string {
  return sections
    .flatMap(getRings)
    .map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`)
    .join('');
}

/** The house edges, moved outward by `offsetMm`. */
function createWallPath(sections: readonly SectionGeometry[], offsetMm: number): string {
  return sections
    .flatMap(getRegionEdges)
    .filter((edge) => edge.isHouseEdge)
    .map(({ start, end, inwardNormal }) => {
      const x = start.x - inwardNormal.x * offsetMm;
      const y = start.y - inwardNormal.y * offsetMm;
      return `M${x} ${y}l${end.x - start.x} ${end.y - start.y}`;
    })
    .join('');
}

function createHatchPath({ minX, minY, maxX, maxY }: Bounds, spacingMm: number): string {
  return Array.from(
    { length: Math.floor((maxY - minY) / spacingMm) },
    (_, index) => `M${minX} ${minY + (index + 1) * spacingMm}H${maxX}`,
  ).join('');
}

/** A deck's real outline, with the house wall. It needs no model; adjacent text describes it. */
export function PlanThumbnail({
  sections,
  width = '100%',
  height,
}: PlanThumbnailProps): ReactElement {
  const colors = useColors();
  const clipId = useId();
  const bounds = getBounds(sections.flatMap((section) => section.outline));
  const widthMm = bounds.maxX - bounds.minX;
  const depthMm = bounds.maxY - bounds.minY;
  const sizeMm = Math.max(widthMm, depthMm);
  const marginMm = sizeMm * MARGIN_RATIO;
  const wallWidthMm = sizeMm * WALL_WIDTH_RATIO;
  const outlinePath = createOutlinePath(sections);
  const viewBox = [
    bounds.minX - marginMm,
    bounds.minY - marginMm,
    widthMm + 2 * marginMm,
    depthMm + 2 * marginMm,
  ];
  return (
    <View aria-hidden style={{ width, height }}>
      <FillingSvg viewBox={viewBox.join(' ')}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={outlinePath} />
          </ClipPath>
        </Defs>
        <Path
          d={outlinePath}
          fill={colors.accentSoft}
          stroke={colors.accent}
          strokeWidth={sizeMm * OUTLINE_WIDTH_RATIO}
        />
        <Path
          d={createHatchPath(bounds, sizeMm * HATCH_SPACING_RATIO)}
          clipPath={`url(#${clipId})`}
          stroke={colors.accent}
          strokeOpacity={0.4}
          strokeWidth={sizeMm * HATCH_WIDTH_RATIO}
        />
        <Path
          d={createWallPath(sections, wallWidthMm / 2)}
          stroke={colors.textSecondary}
          strokeWidth={wallWidthMm}
        />
      </FillingSvg>
    </View>
  );
}
