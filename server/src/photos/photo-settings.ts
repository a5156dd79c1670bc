import path from 'node:path';
import { z } from 'zod';

export interface PhotoSettings {
  /** Absolute path of the directory that holds the stored photos. */
  directory: string;
  /** The only hosts from which photos are downloaded, each with its port if that is not the default. */
  hosts: string[];
}

export const photoSettingsShape = {
  PHOTO_DIRECTORY: z
    .string()
    .default('data/photos')
    .transform((directory) => path.resolve(directory)),
  PHOTO_HOSTS: z
    .string()
    .regex(/^[\w.:,\s-]*$/, 'Expected host names separated by commas, such as img.example.org,cdn.example.org')
    .default('')
    .transform((hosts) =>
      hosts
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    ),
};
