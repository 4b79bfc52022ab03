import { findMaxBy } from '../../collections';
import { getLocalPoint } from '../../geometry/localAxes';
import type { Point } from '../../geometry/point';
import { getBounds, getRingSegments } from '../../geometry/polygon';
import { getSegmentLength } from '../../geometry/segment';
import { STAIR_GUARD_SPHERE_MM, STAIR_TRIANGLE_SPHERE_MM } from '../../irc/guardLimits';
import type { Member, MemberType } from '../../model/member';
import type { LandingPad, StairLayout } from '../../model/stairs/stairLayout';
import { MM_PER_INCH } from '../../units/conversion';
import { formatLength, formatShortLength } from '../../units/formatLength';
import { RIGHT } from '../dimensions';
import { createLayer, type DrawingSource } from '../drawing';
import { getFootingProfile } from '../elevation';
import { createMemberLayers, type LayerOrder } from '../memberLayers';
import { describeFooting } from '../memberNotes';
import { drawStairProfile, getProfileAxes, getSideSilhouette } from '../stairProfile';
import { createDetail, type Callout, type Detail } from './detail';

const RAIL_LAYERS: LayerOrder = [
  ['guard', 'baluster'],
  ['guard', 'rail'],
  ['guard', 'guard_post'],
  ['guard', 'rail_cap'],
  ['beam', 'handrail'],
];
/** R311.7.8.1. */
const HANDRAIL_HEIGHT_RANGE_MM = { min: 34 * MM_PER_INCH, max: 38 * MM_PER_INCH };

export function describeFlight({ project, t }: DrawingSource, stair: StairLayout): string {
  const [width, riser, tread, nosing] = [
    stair.widthMm,
    stair.riserMm,
    stair.treadMm,
    stair.nosingMm,
  ].map((lengthMm) => formatShortLength(lengthMm, project.units));
  return t('documents.details.flight', { count: stair.riserCount, width, riser, tread, nosing });
}

export function describeLandingPad(
  { project, t }: DrawingSource,
  { outline, thicknessMm }: LandingPad,
): string {
  const [length, width] = getRingSegments(outline).map((side) =>
    formatLength(getSegmentLength(side), project.units),
  );
  return t('documents.details.landingPad', {
    length,
    width,
    thickness: formatShortLength(thicknessMm, project.units),
  });
}

/** The flight's profile, with its guard and handrail. */
export function drawStairDetail(source: DrawingSource, stair: StairLayout): Detail {
  const { project, model, t } = source;
  const formatSize = (lengthMm: number): string => formatShortLength(lengthMm, project.units);
  const { stringer, landingPad } = stair;
  const axes = getProfileAxes(stair);
  const members = model.members.filter(({ stairId }) => stairId === stair.stairId);
  const getPolygon = (member: Member): Point[] => getSideSilhouette(member, axes);

  /** Points `dropMm` below the middle of the flight's last piece of that type, if any. */
  function createMemberCallout(type: MemberType, text: string, dropMm = 0): Callout[] {
    const centers = members
      .filter((member) => member.type === type)
      .map((member) => getBounds(getPolygon(member)))
      .map(({ minX, minY, maxX, maxY }) => ({
        x: (minX + maxX) / 2,
        y: (minY + maxY) / 2 + dropMm,
      }));
    const anchor = findMaxBy(centers, ({ x }) => x);
    return anchor ? [{ anchor, text }] : [];
  }

  const profile = drawStairProfile(source, stair);
  const footings = stair.footings.map((footing) =>
    getFootingProfile({ ...footing, centerMm: getLocalPoint(axes, footing.centerMm) }, RIGHT),
  );
  const callouts = [
    ...createMemberCallout(
      'handrail',
      t('documents.details.handrail', {
        min: formatSize(HANDRAIL_HEIGHT_RANGE_MM.min),
        max: formatSize(HANDRAIL_HEIGHT_RANGE_MM.max),
      }),
    ),
    ...createMemberCallout(
      'baluster',
      t('documents.details.stairGuard', {
        sphere: formatSize(STAIR_GUARD_SPHERE_MM),
        triangle: formatSize(STAIR_TRIANGLE_SPHERE_MM),
      }),
    ),
    ...(stringer
      ? createMemberCallout(
          'stringer',
          t('documents.details.stringers', {
            stringerCount: stringer.count,
            throat: formatSize(stringer.throatMm),
          }),
          stringer.throatMm / 2,
        )
      : []),
    ...stair.footings.slice(0, 1).map((footing) => ({
      anchor: { x: getLocalPoint(axes, footing.centerMm).x, y: footing.depthMm / 2 },
      text: [
        t('documents.details.stairPosts', { size: footing.postSize }),
        describeFooting(source, footing),
      ].join('. '),
    })),
    {
      anchor: { x: stair.totalRunMm, y: -stair.bottomMm - stair.riserMm },
      text: describeFlight(source, stair),
    },
    ...(landingPad
      ? [
          {
            anchor: {
              x: stair.totalRunMm + landingPad.thicknessMm,
              y: landingPad.thicknessMm / 2 - landingPad.topMm,
            },
            text: describeLandingPad(source, landingPad),
          },
        ]
      : []),
  ];
  return createDetail(
    profile.title,
    [
      ...createMemberLayers(members, RAIL_LAYERS, getPolygon),
      ...profile.layers,
      createLayer('concrete', { polygons: footings }),
    ],
    profile.dimensions,
    callouts,
  );
}
