import { findMaxBy, groupBy } from '../../collections';
import type { FrameLayout } from '../../model/framing/frame';
import type { Section } from '../../project/sectionSchema';
import type { DrawingSource } from '../drawing';
import type { Detail } from './detail';
import { drawFootingDetail } from './footingDetail';
import { drawGuardBayDetail, drawGuardPostDetail } from './guardDetails';
import { drawLedgerPattern, drawLedgerSection } from './ledgerDetails';
import { drawStairDetail } from './stairDetail';

function listSectionDetails(source: DrawingSource, section: Section, frame: FrameLayout): Detail[] {
  const { project, model } = source;
  const { ledger } = frame;
  const details: Detail[] = [];
  if (ledger) details.push(drawLedgerSection(source, section, ledger));
  if (ledger?.fastenerSpacingMm && project.site.houseWallType === 'wood_band_joist')
    details.push(drawLedgerPattern(source, section, ledger, ledger.fastenerSpacingMm));
  const bays = model.guardRuns
    .filter(({ sectionId }) => sectionId === section.id)
    .flatMap((run) => run.bays.filter(({ balusterCount }) => balusterCount > 0));
  const widestGapBay = findMaxBy(bays, ({ gapMm }) => gapMm);
  if (widestGapBay)
    details.push(
      drawGuardPostDetail(source, section),
      drawGuardBayDetail(source, section, widestGapBay),
    );
  const footing = model.footings.find(({ sectionId }) => sectionId === section.id);
  if (footing) details.push(drawFootingDetail(source, section, frame, footing));
  return details;
}

function getDetailKey({ drawing, callouts }: Detail): string {
  return [...drawing.dimensions, ...callouts].map(({ text }) => text).join();
}

/** The details that this project has. Levels whose detail reads the same share it. */
export function listDetails(source: DrawingSource): Detail[] {
  const { project, model, t } = source;
  const entries = project.sections.flatMap((section, index) =>
    listSectionDetails(source, section, model.frames[index]).map((detail) => ({
      detail,
      number: index + 1,
    })),
  );
  const sectionDetails = [...groupBy(entries, ({ detail }) => getDetailKey(detail)).values()].map(
    (group) => {
      const { detail } = group[0];
      if (project.sections.length === 1) return detail;
      const title = t('documents.details.levelTitle', {
        title: detail.drawing.title,
        count: group.length,
        numbers: group.map(({ number }) => number).join(', '),
      });
      return { ...detail, drawing: { ...detail.drawing, title } };
    },
  );
  return [...sectionDetails, ...model.stairs.map((stair) => drawStairDetail(source, stair))];
}
