import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { captureScene, type CaptureContext } from './captureScene';
import { writeContactSheets } from './contactSheet';
import type { Scene } from './scene.types';
import { VARIANTS } from './variants';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { startBackend } from '../../dev/launcher/backend';
import { connectAdmin } from '../../dev/launcher/emulatorAdmin';
import { OUTPUT_DIRECTORY } from '../../dev/launcher/paths';
import { runWithProcesses } from '../../dev/launcher/processes';
import { CommandError } from '../../scripts/runCommand';
import { launchChromium } from '../support/browser/chromium';
import { buildPreview, servePreview } from '../support/browser/preview';
import { clearBackend } from '../support/emulators';
import { testPorts } from '../support/ports';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
    'reuse-backend': { type: 'boolean' },
    'reuse-build': { type: 'boolean' },
  },
});

/** The scenes whose `<group>/<name>` starts with one of the arguments, or all of them. */
function loadSceneGroups(): { groupName: string; scenes: Scene[] }[] {
  const groups = readdirSync(SCENE_DIRECTORY).map((fileName) => {
    const groupName = path.basename(fileName, '.scenes.ts');
    const scenes: Scene[] = require(path.join(SCENE_DIRECTORY, fileName)).scenes;
    const isSelected = ({ name }: Scene) =>
      namePrefixes.length === 0 ||
      namePrefixes.some((prefix) => `${groupName}/${name}`.startsWith(prefix));
    return { groupName, scenes: scenes.filter(isSelected) };
  });
  return groups.filter(({ scenes }) => scenes.length > 0);
}

/** Returns the number of problems. */
async function captureGroup(
  context: CaptureContext,
  scenes: Scene[],
  outputDirectory: string,
): Promise<number> {
  await clearBackend();
  await seedDemoData(context.admin);
  mkdirSync(outputDirectory, { recursive: true });

  const imagePathsByScene: string[][] = [];
  let problemCount = 0;
  for (const scene of scenes) {
    const outputPrefix = path.join(outputDirectory, scene.name);
    const { imagePaths, problems } = await captureScene(context, scene, outputPrefix);
    console.log(
      [path.relative(SCREENSHOT_DIRECTORY, outputPrefix), ...new Set(problems)].join(
        '\n  PROBLEM ',
      ),
    );
    imagePathsByScene.push(imagePaths);
    problemCount += problems.length;
  }
  await writeContactSheets(imagePathsByScene, context.variant.viewport, outputDirectory);
  return problemCount;
}

runWithProcesses(async () => {
  const browser = await launchChromium();
  await Promise.all([
    options['reuse-backend'] || startBackend({ ports: testPorts }),
    options['reuse-build'] || buildPreview(),
  ]);
  await servePreview();
  const admin = connectAdmin(testPorts);

  let problemCount = 0;
  for (const variantName of options.variant) {
    const variant = VARIANTS[variantName];
    if (!variant) {
      throw new CommandError(
        `--variant must be one of ${Object.keys(VARIANTS).join(', ')}; received ${variantName}`,
      );
    }
    for (const { groupName, scenes } of loadSceneGroups()) {
      const context = { browser, admin, variant, storageStates: new Map() };
      problemCount += await captureGroup(
        context,
        scenes,
        path.join(SCREENSHOT_DIRECTORY, variantName, groupName),
      );
    }
  }
  await browser.close();
  console.log(`Wrote ${SCREENSHOT_DIRECTORY} with ${problemCount} problems.`);
  return problemCount === 0 ? 0 : 1;
});
