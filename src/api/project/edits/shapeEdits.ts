import type { ProjectEdit } from '../applyEdit';
import type { Design } from '../design';
import type { ShapeDimension } from '../shapes/shapeDimensions';

export function setShapeDimension(
  { key, sectionIndex }: Pick<ShapeDimension, 'key' | 'sectionIndex'>,
  valueMm: number,
): ProjectEdit {
  return ({ shape }) => {
    const isAttachedSection = shape.type === 'multi_level' && sectionIndex > 0;
    Object.assign(isAttachedSection ? shape.attachedSections[sectionIndex - 1] : shape, {
      [key]: valueMm,
    });
  };
}

/** Changes the shape or preset. The name, client, prices, site and snow load stay. */
export function replaceDesign(design: Design): ProjectEdit {
  return (draft) => {
    const snowLoad = draft.sections
      .map(({ structure }) => structure.designLoad)
      .find(({ kind }) => kind === 'snow');
    Object.assign(draft, design);
    if (!snowLoad) return;
    draft.sections = design.sections.map((section) => ({
      ...section,
      structure: { ...section.structure, designLoad: snowLoad },
    }));
  };
}
