/** Checks the native module's syntax and autolinking. It finds no type errors. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

interface NativeTarget {
  platform: 'apple' | 'android';
  language: 'swift' | 'kotlin';
  extension: string;
  sourceDirectory: string;
  className: string;
}

interface AutolinkedPackage {
  packageName: string;
  /** Apple only. */
  modules?: { class: string }[];
  /** Android only. */
  projects?: { modules: { classifier: string }[] }[];
}

const PACKAGE_NAME = 'midi-output';

const TARGETS: NativeTarget[] = [
  {
    platform: 'apple',
    language: 'swift',
    extension: '.swift',
    sourceDirectory: `modules/${PACKAGE_NAME}/ios`,
    className: 'MidiOutputModule',
  },
  {
    platform: 'android',
    language: 'kotlin',
    extension: '.kt',
    sourceDirectory: `modules/${PACKAGE_NAME}/android/src`,
    className: 'expo.modules.midioutput.MidiOutputModule',
  },
];

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

function checkSyntax({ language, extension, sourceDirectory }: NativeTarget): void {
  const filePaths = readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(extension))
    .map((relativePath) => join(sourceDirectory, relativePath));
  assert.ok(filePaths.length > 0, `${sourceDirectory} contains no ${extension} file`);

  const errorLocations = filePaths.flatMap((filePath) =>
    findErrorNodes(parse(language, readFileSync(filePath, 'utf8')).root()).map((node) => {
      const { line, column } = node.range().start;
      return `${filePath}:${line + 1}:${column + 1}`;
    })
  );
  assert.ok(errorLocations.length === 0, `Syntax errors at:\n${errorLocations.join('\n')}`);
  console.log(`${language}: ${filePaths.length} files parse`);
}

function checkAutolinking({ platform, className }: NativeTarget): void {
  const command = `npx expo-modules-autolinking resolve --platform ${platform} --json`;
  const { modules } = JSON.parse(execSync(command, { encoding: 'utf8' })) as {
    modules: AutolinkedPackage[];
  };
  const linkedPackage = modules.find(({ packageName }) => packageName === PACKAGE_NAME);
  assert.ok(linkedPackage, `Autolinking does not resolve ${PACKAGE_NAME} for ${platform}`);

  const classNames =
    platform === 'apple'
      ? linkedPackage.modules?.map((entry) => entry.class)
      : linkedPackage.projects?.flatMap((project) =>
          project.modules.map((entry) => entry.classifier)
        );
  assert.deepEqual(classNames, [className]);
  console.log(`${platform}: autolinking resolves ${className}`);
}

registerDynamicLanguage({ swift, kotlin });
for (const target of TARGETS) {
  checkSyntax(target);
  checkAutolinking(target);
}
