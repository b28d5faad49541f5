import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

/** Reads a UTF-8 JSON file and validates it. Errors name `filePath`. */
export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(filePath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot read ${filePath}: ${reason}`, { cause: error });
  }
}

function listContentFiles(kind: string): string[] {
  const directory = path.join('content', kind);
  if (!existsSync(directory)) return [`${directory}.json`];
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

/** Returns the validated records of `content/<kind>.json` or `content/<kind>/*.json`. */
export function readContentRecords<Item extends { id: string }>(
  kind: string,
  schema: z.ZodType<Item>,
): Item[] {
  const fileSchema = z.preprocess(value => [value].flat(), z.array(schema));
  const records = listContentFiles(kind).flatMap(filePath => readJsonFile(filePath, fileSchema));
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new Error(`Duplicate id "${id}" in content/${kind}`);
    ids.add(id);
  }
  return records;
}

export function writeGeneratedFile(relativePath: string, data: string | Uint8Array): void {
  const filePath = path.join('generated', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}

export function writeGeneratedJson(relativePath: string, value: unknown): void {
  writeGeneratedFile(relativePath, JSON.stringify(value));
}
