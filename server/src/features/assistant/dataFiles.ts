import { readdir, readFile } from 'node:fs/promises';

/** Beside src/ and dist/, so that the source and the compiled build both find it. */
const DATA_DIRECTORY = new URL('../../../assistant/', import.meta.url);

export function readDataFile(path: string): Promise<string> {
  return readFile(new URL(path, DATA_DIRECTORY), 'utf8');
}

/** The sorted paths of the text files under `directory`, in the form that `readDataFile` takes. */
export async function listDataFiles(directory: string): Promise<string[]> {
  const paths = await readdir(new URL(directory, DATA_DIRECTORY), { recursive: true });
  return paths
    .filter((path) => path.endsWith('.txt'))
    .map((path) => `${directory}/${path}`)
    .sort();
}

/** The trimmed lines of `text`, without blank lines and `#` comments. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith('#'));
}

export function splitCommaList(text = ''): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}
