// Writes sample exports, and has readers that share no code with the app check them.
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { summarizeFailures } from '../src/api/export/failures';
import { createTranslator } from '../src/api/i18n/translator';
import { createExportSource } from '../test/support/createExportSource';
import { launchBrowser } from '../test/support/preview';
import { getModelExtentsM } from './exports/modelExtents';
import { listSamples } from './exports/samples';
import { writeExport } from './exports/writeExport';

/** Debian's interpreter, which is the one that sees python3-ezdxf. */
const PYTHON_PATH = '/usr/bin/python3';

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
        extentsM: getModelExtentsM(source.model),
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
