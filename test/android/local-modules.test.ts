import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const GUARD_DIRECTORY = 'modules/screen-guard';
const SPEECH_DIRECTORY = 'modules/speech-recognition';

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

for (const moduleDirectory of [GUARD_DIRECTORY, SPEECH_DIRECTORY]) {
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

  test(`${indexPath} declares the events that Kotlin defines`, () => {
    assert.deepEqual(
      findMatches(indexPath, /\b(on[A-Z]\w+)[(:]/g).sort(),
      findKotlinMatches(moduleDirectory, /= "(on[A-Z]\w+)"/g).sort(),
    );
  });
}

for (const [typeName, className] of [
  ['ModelInstallOutcome', 'ModelInstaller'],
  ['RecognitionOutcome', 'RecognitionSession'],
]) {
  test(`${typeName} has the codes that Kotlin defines`, () => {
    const [union] = findMatches('types/speech.ts', new RegExp(`type ${typeName} =([^;]+);`, 'g'));
    const sourcePath = getSourcePath(SPEECH_DIRECTORY, `id.jeda.speech.core.${className}`);
    assert.deepEqual(union.match(/\w+/g).sort(), findMatches(sourcePath, /^ {4}[A-Z_]+\("(\w+)"\)/gm).sort());
  });
}

test('the entry point registers the component that GuardActivity hosts', () => {
  const sourcePath = getSourcePath(GUARD_DIRECTORY, 'id.jeda.guard.platform.GuardActivity');
  const [componentName] = findMatches(sourcePath, /COMPONENT_NAME = "(\w+)"/g);
  assert.deepEqual(findMatches('index.ts', /registerComponent\('(\w+)'/g), [componentName]);
});

test('the background handlers register the task that TimeChangeReceiver starts', () => {
  const sourcePath = getSourcePath(GUARD_DIRECTORY, 'id.jeda.guard.platform.TimeChangeReceiver');
  const [taskName] = findMatches(sourcePath, /TASK_NAME = "(\w+)"/g);
  assert.deepEqual(findMatches('device/background-handlers.ts', /TIME_CHANGE_TASK = '(\w+)'/g), [taskName]);
});

test("each of the six components in the guard's manifest has a source file", () => {
  const classNames = findMatches(`${GUARD_DIRECTORY}/android/src/main/AndroidManifest.xml`, /:name="(id\.jeda\.\S+)"/g);
  assert.equal(classNames.filter((className) => existsSync(getSourcePath(GUARD_DIRECTORY, className))).length, 6);
});
