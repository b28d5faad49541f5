// Runs the modules in scripts/generators, which write generated/ from content/ and node_modules.
// Usage: tsx scripts/generate.ts [generator name]...
import { readdirSync } from 'node:fs';
import path from 'node:path';

interface GeneratorModule {
  generateFiles(): void | Promise<void>;
  /** True if it reads other generators' output, so that it runs after them. */
  readsGeneratedFiles?: boolean;
}

const GENERATOR_DIRECTORY = path.join(__dirname, 'generators');

async function runGenerators(names: string[]): Promise<void> {
  const generators = names.map((name): GeneratorModule =>
    require(path.join(GENERATOR_DIRECTORY, name)),
  );
  const orderedGenerators = [
    ...generators.filter(generator => !generator.readsGeneratedFiles),
    ...generators.filter(generator => generator.readsGeneratedFiles),
  ];
  for (const generator of orderedGenerators) await generator.generateFiles();
}

const requestedNames = process.argv.slice(2);
const allNames = readdirSync(GENERATOR_DIRECTORY).filter(fileName => fileName.endsWith('.ts'));
void runGenerators(requestedNames.length > 0 ? requestedNames : allNames);
