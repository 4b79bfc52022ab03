import type { SectionEdge } from '../drawing/sectionEdges';
import { isReshapeValid } from '../geometry/isReshapeValid';
import type { OutlineVertex } from '../geometry/outline';
import { applyEdit, type ProjectEdit } from '../project/applyEdit';
import { setGeometry } from '../project/edits/outlineEdits';
import { getSection } from '../project/getSection';
import type { Project } from '../project/projectSchema';
import type { Section } from '../project/sectionSchema';

/** A valid edit that is not applied yet, and the outlines that it would give. It has no model. */
export interface OutlinePreview {
  edit: ProjectEdit;
  sections: readonly Section[];
}

/** Null when the edit would be refused. */
export function previewEdit(project: Project, edit: ProjectEdit): OutlinePreview | null {
  const result = applyEdit(project, edit);
  return result.ok ? { edit, sections: result.value.sections } : null;
}

/** The edge's section, with `reshapeRing` applied to the outline or hole that has the edge. */
export function reshapeSection(
  project: Project,
  { sectionId, id }: SectionEdge,
  reshapeRing: (ring: readonly OutlineVertex[], edgeIndex: number) => OutlineVertex[],
): Section {
  const section = getSection(project, sectionId);
  const [outline, ...holes] = [section.outline, ...section.holes].map((ring) => {
    const edgeIndex = ring.findIndex(({ edgeId }) => edgeId === id);
    return edgeIndex < 0 ? ring : reshapeRing(ring, edgeIndex);
  });
  return { ...section, outline, holes };
}

/** Previews a result of `reshapeSection`. A lone outline skips the quadratic validation until release. */
export function previewReshape(project: Project, section: Section): OutlinePreview | null {
  if (!isReshapeValid(getSection(project, section.id).outline, section.outline)) return null;
  const edit = setGeometry(section.id, section);
  const isLoneOutline = project.sections.length === 1 && section.holes.length === 0;
  return isLoneOutline ? { edit, sections: [section] } : previewEdit(project, edit);
}
