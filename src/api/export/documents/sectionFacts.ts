import type { DrawingSource } from '../../drawing/drawing';
import type { FrameLayout } from '../../model/framing/frame';
import type { Section } from '../../project/sectionSchema';
import type { Fact } from '../pdf/table';
import { formatSectionLabel } from './phrases';

/** Null for a section that the fact does not apply to. */
type SectionDescriber = (section: Section, frame: FrameLayout) => string | null;

/** One fact per level. Use it for a quantity, which would read as a total if it were merged. */
export function listFactPerSection(
  source: DrawingSource,
  label: string,
  describeSection: SectionDescriber,
): Fact[] {
  return source.project.sections.flatMap((section, index): Fact[] => {
    const value = describeSection(section, source.model.frames[index]);
    return value === null ? [] : [[formatSectionLabel(source, label, section.id), value]];
  });
}

/** One fact where every level reads the same, and otherwise one per level. */
export function listSectionFacts(
  source: DrawingSource,
  label: string,
  describeSection: SectionDescriber,
): Fact[] {
  const facts = listFactPerSection(source, label, describeSection);
  const values = facts.map(([, value]) => value);
  const isShared = values.length === source.project.sections.length && new Set(values).size === 1;
  return isShared ? [[label, values[0]]] : facts;
}
