import { execFileSync } from 'node:child_process';

const ROW_PREFIX = 'ROW ';

/** Runs a method of ScannerMeasurements.kt, which drives the app's Kotlin scanner on the JVM, and returns its rows. */
export function runScannerMeasurement<Row>(methodName: 'measureFrames' | 'measureScores', argument: string): Row[] {
  const output = execFileSync(
    'mvn',
    [
      '--batch-mode',
      '--quiet',
      '-Dkotlin.compiler.incremental=true',
      '--file=modules/screen-guard/pom.xml',
      `-Dtest=ScannerMeasurements#${methodName}`,
      `-Djeda.argument=${argument}`,
      'test',
    ],
    { encoding: 'utf8' },
  );
  return output
    .split('\n')
    .filter((line) => line.includes(ROW_PREFIX))
    .map((line) => JSON.parse(line.slice(line.indexOf(ROW_PREFIX) + ROW_PREFIX.length)) as Row);
}
