export type OutlineErrorCode =
  | 'too_large'
  | 'too_many_tasks'
  | 'invalid_encoding'
  | 'unsupported_format'
  | 'invalid_opml'
  | 'csv_header_missing'
  | 'csv_quote_invalid';

/** An input that cannot be imported. `lineNumber` is 1-based. */
export class OutlineError extends Error {
  constructor(
    readonly code: OutlineErrorCode,
    readonly lineNumber?: number,
  ) {
    super(`Cannot parse outline: ${code}${lineNumber === undefined ? '' : ` at lineNumber=${lineNumber}`}`);
    this.name = 'OutlineError';
  }
}

export function getLineNumber(text: string, index: number): number {
  return text.slice(0, index).split('\n').length;
}
