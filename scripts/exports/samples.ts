import { EXPORT_KINDS, PDF_KINDS, type ExportOptions } from '../../src/api/export/exportOptions';
import { createTranslator } from '../../src/api/i18n/translator';
import { PRESET_IDS, type PresetId } from '../../src/api/project/presets';
import type { Project } from '../../src/api/project/projectSchema';
import { createExportOptions } from '../../test/support/createExportSource';
import { createTestProject } from '../../test/support/createTestProject';
import { USER_TEXTS } from '../../test/support/userTexts';

/** The notch's edges are shorter than their dimension text. */
const NOTCHED_OUTLINE_FT = [
  [0, 0],
  [16, 0],
  [16, 12],
  [9, 12],
  [9, 11],
  [8, 11],
  [8, 12],
  [0, 12],
];

interface Sample {
  id: string;
  project: Project;
  optionsList: ExportOptions[];
}

/** Every kind of export, and each PDF once more in ink-saving. */
export function listAllExportOptions(changes: Partial<ExportOptions> = {}): ExportOptions[] {
  return [
    ...EXPORT_KINDS.map((kind) => createExportOptions(kind, changes)),
    ...PDF_KINDS.map((kind) => createExportOptions(kind, { ...changes, isInkSaving: true })),
  ];
}

export function createSampleProject(presetId: PresetId): Project {
  return {
    ...createTestProject({ presetId }),
    name: createTranslator('en')(`presets.${presetId}`),
    clientName: 'Dana Whitfield',
    siteAddress: '27 Alder Lane, Springfield, OR 97478',
  };
}

export function listSamples(): Sample[] {
  const colorOptions = EXPORT_KINDS.map((kind) => createExportOptions(kind));
  return [
    ...PRESET_IDS.map((id) => ({
      id,
      project: createSampleProject(id),
      optionsList: listAllExportOptions(),
    })),
    {
      id: 'rectangle',
      project: { ...createTestProject(), name: 'Back Yard Deck' },
      optionsList: colorOptions,
    },
    {
      id: 'notched',
      project: {
        ...createTestProject({ outlineFt: NOTCHED_OUTLINE_FT }),
        name: 'Terraza pequeña 45°',
      },
      optionsList: colorOptions,
    },
    {
      id: 'metric-spanish-failing',
      project: {
        ...createTestProject({ shapeType: 'multi_level', joistSize: '2x6', footingDiameterIn: 8 }),
        units: 'metric',
      },
      optionsList: listAllExportOptions({ language: 'es', paper: 'a4' }),
    },
    // A guarded stair has the longest detail notes, and A4 the lowest sheet.
    {
      id: 'spanish-stair',
      project: {
        ...createTestProject({ heightIn: 60, stairEdgeIndex: 2 }),
        units: 'metric',
      },
      optionsList: listAllExportOptions({ language: 'es', paper: 'a4' }),
    },
    ...USER_TEXTS.map((name, index) => ({
      id: `user-text-${index + 1}`,
      project: { ...createTestProject({ heightIn: 12 }), name, clientName: name },
      optionsList: colorOptions,
    })),
  ];
}
