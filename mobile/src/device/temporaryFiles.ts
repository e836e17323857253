import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { LocalFile } from '../ports';

type FileDescription = Pick<LocalFile, 'name' | 'mimeType'>;

const MAX_STORED_NAME_LENGTH = 120;

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'tapak');
}

/** Each file gets its own directory, so that the share sheet shows `name` without a suffix. */
export function allocateTemporaryFile(name: string): File {
  const directory = new Directory(getRootDirectory(), randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(/[^\w.-]+/g, '-').slice(-MAX_STORED_NAME_LENGTH));
}

export function toLocalFile(file: File, { name, mimeType }: FileDescription): LocalFile {
  return { uri: file.uri, name, mimeType, byteCount: file.size };
}

/** Takes over a file that a library wrote to its own cache, so that it is deleted with the rest. */
export async function moveToTemporaryFiles(
  uri: string,
  description: FileDescription,
): Promise<LocalFile> {
  const destination = allocateTemporaryFile(description.name);
  await new File(uri).move(destination);
  return toLocalFile(destination, description);
}

export function deleteTemporaryFiles(): void {
  const rootDirectory = getRootDirectory();
  if (rootDirectory.exists) rootDirectory.delete();
}
