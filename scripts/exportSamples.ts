// Writes every export of every preset, one directory per preset.
import { join } from 'node:path';
import { PRESET_IDS } from '../src/api/project/presets';
import { createExportSource } from '../test/support/createExportSource';
import { launchBrowser } from '../test/support/preview';
import { createSampleProject, listAllExportOptions } from './exports/samples';
import { writeExport } from './exports/writeExport';

async function exportSamples(outputDirectory: string): Promise<void> {
  const browser = await launchBrowser();
  try {
    const page = await browser.newPage();
    for (const presetId of PRESET_IDS) {
      const directory = join(outputDirectory, presetId);
      const source = createExportSource(createSampleProject(presetId));
      for (const options of listAllExportOptions())
        await writeExport(page, directory, source, options);
      console.log(directory);
    }
  } finally {
    await browser.close();
  }
}

const outputDirectory = process.argv.at(2);
if (outputDirectory) {
  void exportSamples(outputDirectory);
} else {
  console.error('Usage: npm run export:samples -- <outputDirectory>');
  process.exitCode = 2;
}
