/** The whole file is refused. `message` is shown to the user. */
export class ImportFileError extends Error {
  override name = 'ImportFileError';
}

/** One row is skipped. `message` is shown to the user as the reason. */
export class ImportRowError extends Error {
  override name = 'ImportRowError';
}

export const ENCODING_REMEDY = 'Export it again, or save it from your spreadsheet as “CSV UTF-8”.';
