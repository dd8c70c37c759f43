import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const GUARD_DIRECTORY = 'modules/screen-guard';

function findMatches(filePath: string, pattern: RegExp) {
  return [...readFileSync(filePath, 'utf8').matchAll(pattern)].map((match) => match[1]);
}

function getSourcePath(moduleDirectory: string, className: string) {
  return `${moduleDirectory}/android/src/main/java/${className.replaceAll('.', '/')}.kt`;
}

function findKotlinMatches(moduleDirectory: string, pattern: RegExp) {
  const { android } = JSON.parse(readFileSync(`${moduleDirectory}/expo-module.config.json`, 'utf8'));
  return android.modules.flatMap((className) => findMatches(getSourcePath(moduleDirectory, className), pattern));
}

for (const moduleDirectory of [GUARD_DIRECTORY, 'modules/speech-recognition']) {
  const indexPath = `${moduleDirectory}/index.ts`;

  test(`${indexPath} requires the module names that Kotlin defines`, () => {
    assert.deepEqual(
      findMatches(indexPath, /requireNativeModule<\w+>\('(\w+)'\)/g),
      findKotlinMatches(moduleDirectory, /\bName\("(\w+)"\)/g),
    );
  });

  test(`${indexPath} declares the functions that Kotlin defines`, () => {
    assert.deepEqual(
      findMatches(indexPath, /^ {2}(\w+)\(.*\): (?!Promise)/gm).sort(),
      findKotlinMatches(moduleDirectory, /\bFunction\("(\w+)"\)/g).sort(),
    );
  });

  test(`${indexPath} declares the asynchronous functions that Kotlin defines`, () => {
    assert.deepEqual(
      findMatches(indexPath, /^ {2}(\w+)\(.*\): Promise/gm).sort(),
      findKotlinMatches(moduleDirectory, /\bAsyncFunction(?:<\w+>)?\("(\w+)"\)/g).sort(),
    );
  });
}

test("each of the six components in the guard's manifest has a source file", () => {
  const classNames = findMatches(`${GUARD_DIRECTORY}/android/src/main/AndroidManifest.xml`, /:name="(id\.jeda\.\S+)"/g);
  assert.equal(classNames.filter((className) => existsSync(getSourcePath(GUARD_DIRECTORY, className))).length, 6);
});
