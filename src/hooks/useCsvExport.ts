import { useDependencies } from '@/context/DependenciesContext';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Excel reads a CSV file as UTF-8 only when it starts with this. The server sends it, but decoding the response can drop it. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Spaces, and the ASCII punctuation that a file system or a file URI may refuse. */
const FILE_NAME_SEPARATORS = /[^\w\u0080-\uFFFF]+/g;
/** A file name holds 255 bytes, and a Devanagari character takes three. */
const MAX_FILE_NAME_LENGTH = 80;

/** Downloads a CSV file from the API, and opens the share sheet with it under a name made from `fileTitle`. */
export function useCsvExport(fileTitle: string, download: () => Promise<string>): AsyncAction<[]> {
  const { sharing } = useDependencies();
  return useAsyncAction(async () =>
    sharing.shareTextFile({
      name: `${fileTitle.replace(FILE_NAME_SEPARATORS, '-').slice(0, MAX_FILE_NAME_LENGTH)}.csv`,
      mimeType: 'text/csv',
      content: BYTE_ORDER_MARK + (await download()).replace(BYTE_ORDER_MARK, ''),
    }),
  );
}
