import type { Project } from '../../project/projectSchema';
import type { Section } from '../../project/sectionSchema';
import { checkBeams } from '../checks/beamChecks';
import { checkFoundation } from '../checks/foundationChecks';
import { checkJoists } from '../checks/joistChecks';
import { checkLedger } from '../checks/ledgerChecks';
import { checkSiting } from '../checks/sitingChecks';
import { assignFindings } from '../checks/finding';
import { chooseLayout } from './chooseLayout';
import { describeZone } from './describeZone';
import { createFootings } from './details/footings';
import { createFrameMembers } from './details/frameMembers';
import { layOutLedger } from './details/ledger';
import type { Frame } from './frame';
import { createFrameSettings } from './frameSettings';
import { distributeLoad } from './loads/distributeLoad';

/** Frames one section, whatever its outline. docs/framing.md describes the numbered steps. */
export function buildFrame(section: Section, project: Project): Frame {
  const settings = createFrameSettings(section, project);
  const layout = chooseLayout(section, settings);
  const { posts, ledgerLoadLb } = distributeLoad(layout, settings);
  const ledger = layOutLedger(layout, settings);
  const members = createFrameMembers(layout, ledger, settings);
  const footings = createFootings(posts, settings);
  const findings = [
    ...checkJoists(members.joists, layout, settings),
    ...checkBeams(members.beams, settings),
    ...checkFoundation({ posts, postMembers: members.posts, footings }, settings),
    ...(ledger ? checkLedger(ledger, members.ledgers, settings) : []),
    ...checkSiting(layout, members, settings),
  ];
  return {
    layout: {
      sectionId: section.id,
      beamStyle: settings.beamStyle,
      joistTopMm: settings.joistTopMm,
      zones: layout.zoneLayouts.map(({ zone }) =>
        describeZone(
          zone,
          members.joists.filter((joist) => joist.zone === zone),
        ),
      ),
      beamLines: layout.beams.map(({ start, end, posts: beamPosts }) => ({
        start,
        end,
        postCenters: beamPosts.map(({ center }) => center),
      })),
      ledger,
    },
    members: members.all,
    connections: members.connections.filter(({ count }) => count > 0),
    footings,
    ledgerLoadLb,
    checks: assignFindings(findings, { sectionId: section.id }),
  };
}
