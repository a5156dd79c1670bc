import path from 'node:path';
import { InvalidArgumentError } from 'commander';

const MAX_SOURCE_NAME_LENGTH = 100;

/** npm runs scripts in the project root, and names the directory where it was started in INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

export function parseSourceName(text: string): string {
  const name = text.trim();
  if (name === '' || name.length > MAX_SOURCE_NAME_LENGTH)
    throw new InvalidArgumentError(`Expected 1 to ${MAX_SOURCE_NAME_LENGTH} characters.`);
  return name;
}
