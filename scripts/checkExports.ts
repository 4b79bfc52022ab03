// Writes sample exports, and has readers that share no code with the app check them.
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { listMarkedFootings } from '../src/api/drawing/siteLayout';
import { EXPORT_KINDS, type ExportOptions } from '../src/api/export/exportOptions';
import { summarizeFailures } from '../src/api/export/failures';
import { addPoints, movePoint } from '../src/api/geometry/point';
import { createTranslator } from '../src/api/i18n/translator';
import { getBoundingBox } from '../src/api/mesh/box';
import { convertPlanPoint } from '../src/api/mesh/vector3';
import type { DeckModel } from '../src/api/model/deckModel';
import { PIER_DIAMETER_MM } from '../src/api/model/footing';
import { PRESET_IDS } from '../src/api/project/presets';
import type { Project } from '../src/api/project/projectSchema';
import { MM_PER_METER } from '../src/api/units/conversion';
import { createExportOptions, createExportSource } from '../test/support/createExportSource';
import { createTestProject } from '../test/support/createTestProject';
import { launchBrowser } from '../test/support/preview';
import { USER_TEXTS } from '../test/support/userTexts';
import { createSampleProject, listAllExportOptions, writeExport } from './exports/writeExport';

/** Debian's interpreter, which is the one that sees python3-ezdxf. */
const PYTHON_PATH = '/usr/bin/python3';

interface Sample {
  id: string;
  project: Project;
  optionsList: ExportOptions[];
}

function listSamples(): Sample[] {
  const colorOptions = EXPORT_KINDS.map((kind) => createExportOptions(kind));
  return [
    ...PRESET_IDS.map((id) => ({
      id,
      project: createSampleProject(id),
      optionsList: listAllExportOptions(),
    })),
    { id: 'rectangle', project: createTestProject(), optionsList: colorOptions },
    {
      id: 'metric-spanish-failing',
      project: {
        ...createTestProject({ shapeType: 'multi_level', joistSize: '2x6', footingDiameterIn: 8 }),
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

/** The corners of the model's bounding box in meters, y up. It does not use the exported mesh. */
function getExtentsM(model: DeckModel): number[] {
  const { min, max } = getBoundingBox([
    ...model.members.flatMap(({ profile: { pointsMm, extrusionMm } }) =>
      pointsMm.flatMap((point) => [
        convertPlanPoint(point, point.z),
        convertPlanPoint(addPoints(point, extrusionMm), point.z + extrusionMm.z),
      ]),
    ),
    ...listMarkedFootings(model).flatMap(({ centerMm, diameterMm, depthMm }) =>
      [-0.5, 0.5].map((side) =>
        convertPlanPoint(
          movePoint(centerMm, { x: side, y: side }, Math.max(diameterMm, PIER_DIAMETER_MM)),
          -depthMm,
        ),
      ),
    ),
    ...model.stairs
      .flatMap(({ landingPad }) => landingPad?.outline ?? [])
      .map((point) => convertPlanPoint(point, 0)),
  ]);
  return [min, max].flatMap(({ x, y, z }) => [x, y, z]).map((lengthMm) => lengthMm / MM_PER_METER);
}

async function checkExports(): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'joistwright-exports-'));
  const browser = await launchBrowser();
  const manifest = [];
  try {
    const page = await browser.newPage();
    for (const { id, project, optionsList } of listSamples()) {
      const source = createExportSource(project);
      const t = createTranslator(optionsList[0].language);
      const paths: Record<string, string> = {};
      for (const options of optionsList) {
        const [path] = await writeExport(page, join(outputDirectory, id), source, options);
        paths[options.isInkSaving ? `${options.kind}InkSaving` : options.kind] = path;
      }
      manifest.push({
        id,
        paths,
        name: project.name.replace('\n', ' '),
        units: project.units,
        outlineMm: project.sections[0].outline,
        extentsM: getExtentsM(source.model),
        footerTexts: [t('settings.disclaimer'), ...summarizeFailures({ ...source, t })],
      });
    }
  } finally {
    await browser.close();
  }
  const { status } = spawnSync(PYTHON_PATH, ['-B', join(__dirname, 'exports', 'read_exports.py')], {
    input: JSON.stringify(manifest),
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  if (status !== 0) throw new Error(`read_exports.py failed on the files in ${outputDirectory}`);
  await rm(outputDirectory, { recursive: true });
}

void checkExports();
