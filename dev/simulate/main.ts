// Prints one line per scenario file: a JSON array of [timestampMs, status, data1, data2].
import { readFile } from 'node:fs/promises';

import { type Scenario, simulateScenario } from './simulateScenario';

async function simulateFiles(scenarioPaths: readonly string[]): Promise<void> {
  if (scenarioPaths.length === 0) {
    console.error('usage: npm run simulate -- SCENARIO.json...');
    process.exitCode = 2;
  }
  for (const scenarioPath of scenarioPaths) {
    try {
      const scenario = JSON.parse(await readFile(scenarioPath, 'utf8')) as Scenario;
      console.log(JSON.stringify(await simulateScenario(scenario)));
    } catch (error) {
      console.error(`${scenarioPath}: ${String(error)}`);
      process.exitCode = 1;
      return;
    }
  }
}

void simulateFiles(process.argv.slice(2));
