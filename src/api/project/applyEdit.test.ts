import { createTestProject, editTestProject } from '../../../test/support/createTestProject';
import { getBounds } from '../geometry/polygon';
import { applyEdit } from './applyEdit';
import { addSection, removeSection, setDesignLoad } from './edits/sectionEdits';
import { getShapeChoices } from './edits/shapeChoices';
import { replaceDesign, setShapeDimension } from './edits/shapeEdits';
import { createShapeDesign } from './shapeDesigns';
import { SHAPE_TYPES } from './shapeSchema';
import { getShapeDimensions } from './shapes/shapeDimensions';

const SNOW_LOAD = { kind: 'snow', groundSnowLoadPsf: 60 };
const SINGLE_SECTION_SHAPES = [
  ...SHAPE_TYPES.filter((type) => type !== 'multi_level' && type !== 'freehand').map(
    (shapeType) => ({ shapeType }),
  ),
  { shapeType: 'wrap_around', wrapVariant: 'pool' },
  { shapeType: 'wrap_around', wrapVariant: 'patio' },
];

function listRefusals(project, edits) {
  return edits.map((edit) => applyEdit(project, edit)).filter((result) => !result.ok);
}

test('the outline follows a changed dimension', () => {
  const project = editTestProject(
    createTestProject(),
    setShapeDimension({ key: 'widthMm', sectionIndex: 0 }, 5000),
  );
  expect(getBounds(project.sections[0].outline).maxX).toBe(5000);
});

test('an edit that changes nothing returns the same project', () => {
  const project = createTestProject();
  expect(editTestProject(project, (draft) => (draft.units = 'imperial'))).toBe(project);
});

test.each(SINGLE_SECTION_SHAPES)(
  'both ends of every dimension range of %j are accepted',
  (options) => {
    const project = createTestProject(options);
    const edits = getShapeDimensions(project.shape).flatMap((dimension) => [
      setShapeDimension(dimension, dimension.rangeMm.min),
      setShapeDimension(dimension, dimension.rangeMm.max),
    ]);
    expect(listRefusals(project, edits)).toEqual([]);
  },
);

test.each([
  { shapeType: 'l_shape' },
  { shapeType: 'chamfer' },
  { shapeType: 'gazebo' },
  { shapeType: 'octagon' },
  { shapeType: 'multi_level' },
  { shapeType: 'wrap_around' },
  { shapeType: 'wrap_around', wrapVariant: 'pool' },
])('every option of %j is accepted', (options) => {
  const project = createTestProject(options);
  const edits = getShapeChoices(project.shape).flatMap((choice) =>
    choice.options.map(({ edit }) => edit),
  );
  expect(listRefusals(project, edits)).toEqual([]);
});

test.each([299, 60_001, NaN])('a width of %d mm is refused', (widthMm) => {
  const edit = setShapeDimension({ key: 'widthMm', sectionIndex: 0 }, widthMm);
  expect(applyEdit(createTestProject(), edit).ok).toBe(false);
});

test.each([
  [0, 0],
  [-60, 10],
  [0, 10],
  [NaN, 10],
])('a custom load of %d + %d psf is refused', (liveLoadPsf, deadLoadPsf) => {
  const edit = setDesignLoad('section-1', { kind: 'custom', liveLoadPsf, deadLoadPsf });
  expect(applyEdit(createTestProject(), edit).ok).toBe(false);
});

test('changing the shape keeps the snow load', () => {
  const snowProject = editTestProject(createTestProject(), setDesignLoad('section-1', SNOW_LOAD));
  const project = editTestProject(snowProject, replaceDesign(createShapeDesign('l_shape')));
  expect(project.sections[0].structure.designLoad).toEqual(SNOW_LOAD);
});

describe('a multi-level deck', () => {
  const project = createTestProject({ shapeType: 'multi_level' });

  test('shares a snow load between its sections', () => {
    const { sections } = editTestProject(project, setDesignLoad('section-1', SNOW_LOAD));
    expect(sections[1].structure.designLoad).toEqual(SNOW_LOAD);
  });

  test('gets steps down to an added section', () => {
    const { stairs } = editTestProject(project, addSection(project));
    expect(stairs[1]).toMatchObject({ sectionId: 'section-2', edgeId: 'front' });
  });

  test('loses the stairs of a removed section', () => {
    const extended = editTestProject(project, addSection(project));
    const { stairs } = editTestProject(extended, removeSection('section-2'));
    expect(stairs.map(({ sectionId }) => sectionId)).toEqual(['section-1']);
  });

  test('refuses sections that overlap', () => {
    const result = applyEdit(editTestProject(project, addSection(project)), ({ shape }) => {
      Object.assign(shape.attachedSections[1], { side: 'right', offsetMm: -1000 });
    });
    expect(result.error.code).toBe('sections_overlap');
  });

  test('refuses a section that no longer touches the one before it', () => {
    const result = applyEdit(
      project,
      setShapeDimension({ key: 'offsetMm', sectionIndex: 1 }, 5000),
    );
    expect(result.error.code).toBe('section_misplaced');
  });
});
