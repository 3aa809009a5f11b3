/** Writes the server's OpenAPI document and the app's API types. With `--check`, exits with 1 if either is stale. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from './paths';

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync(PYTHON_PATH, ['-m', 'dev.write_openapi', '--stdout'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = COMMENT_HEADER + astToString(await openapiTypeScript(JSON.parse(document)));
  return { 'server/openapi.json': document, 'src/api/schema.d.ts': types };
}

async function main(): Promise<void> {
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(PROJECT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
