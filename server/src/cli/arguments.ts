import path from 'node:path';
import { sourceNameSchema } from '@aste/domain/api/staff/uploads';
import { InvalidArgumentError } from 'commander';

/** npm runs scripts in the project root, and names the directory where it was started in INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', userPath);
}

export function parseSourceName(text: string): string {
  const { data: name, error } = sourceNameSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
  return name;
}
