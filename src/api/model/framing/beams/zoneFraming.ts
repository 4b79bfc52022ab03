import type { Point } from '../../../geometry/point';
import { LUMBER_THICKNESS_MM } from '../../../lumber/sizes';
import type { FrameSettings } from '../frameSettings';
import { getLongestSpanMm, supportJoist } from '../joists/bearings';
import type { Joist } from '../joists/joist';
import { layOutJoists } from '../joists/layOutJoists';
import { createZone } from '../zones/createZone';
import type { ZoneRegion } from '../zones/splitIntoZones';
import type { Zone } from '../zones/zone';
import { createEdgeBeams } from './edgeBeams';

/** What stays fixed while the beams of a zone are chosen. */
export interface ZoneFraming {
  zone: Zone;
  /** In order of x. */
  joists: Joist[];
  settings: FrameSettings;
}

/** In the last inches of a tip, the rims on both sides leave no room for a joist. */
const MIN_JOIST_SPAN_MM = 2 * LUMBER_THICKNESS_MM;

export function createZoneFraming(
  region: ZoneRegion,
  joistDirection: Point,
  settings: FrameSettings,
): ZoneFraming {
  const zone = createZone(region, joistDirection, settings);
  const perimeterBeams = [...createEdgeBeams(zone, new Map(), settings).values()];
  const joists = layOutJoists(zone, settings.joistSpacingMm).filter(
    (joist) => getLongestSpanMm(supportJoist(joist, perimeterBeams)) >= MIN_JOIST_SPAN_MM,
  );
  return { zone, joists, settings };
}
