import { ApiError, ConnectionError } from '@/api/errors';

export interface FailureText {
  title: string;
  message: string;
  /** Whether the same file could work on another attempt. */
  isRetryable?: boolean;
}

export class FileTooLargeError extends Error {}
export class UnreadableFileError extends Error {}

const SAVE_AGAIN = 'Open it in your spreadsheet app and save a copy as .xlsx or CSV.';
const TOO_LARGE: FailureText = {
  title: 'That file is over 5 MB',
  message: 'Save just the list as CSV, which leaves out pictures, or split it in two.',
};

const REFUSALS: Record<string, FailureText> = {
  payload_too_large: TOO_LARGE,
  too_many_rows: {
    title: 'That file has over 10,000 rows',
    message: 'Split it into smaller files and import them one at a time.',
  },
  too_many_columns: {
    title: 'That file has over 256 columns',
    message: 'Copy the columns for clients and horses to a new sheet, and import that.',
  },
  unpacked_too_large: {
    title: 'That file unpacks to over 25 MB',
    message: 'Save just the sheet with your clients as CSV, and import that.',
  },
  legacy_workbook: {
    title: "That's an old or locked Excel file",
    message: `Pritchel can't read .xls files or ones with a password. ${SAVE_AGAIN}`,
  },
  pdf_file: { title: "That's a PDF", message: 'Choose the spreadsheet it was made from, saved as .xlsx or CSV.' },
  image_file: { title: "That's a picture", message: 'Choose a spreadsheet saved as .xlsx or CSV.' },
  vcard_file: { title: "That's a vCard file", message: 'Export your contacts again, and choose CSV as the format.' },
  unsupported_file: {
    title: "That isn't a CSV or .xlsx file",
    message: `If it's a spreadsheet, ${SAVE_AGAIN.replace('Open', 'open')}`,
  },
  damaged_file: { title: 'That file is damaged', message: SAVE_AGAIN },
  empty_file: {
    title: 'That file has no rows',
    message: 'Add a row for each horse under the headings, then try again.',
  },
};

export function describeFailure(error: Error): FailureText {
  if (error instanceof FileTooLargeError) return TOO_LARGE;
  if (error instanceof UnreadableFileError) {
    return { title: "Couldn't open that file", message: 'Save a copy to this phone, then choose the copy.' };
  }
  if (error instanceof ConnectionError) {
    return {
      title: 'Needs connection',
      message: 'Reading a file needs signal. Nothing has been saved.',
      isRetryable: true,
    };
  }
  const refusal = error instanceof ApiError ? REFUSALS[error.code] : undefined;
  return (
    refusal ?? {
      title: "Couldn't read that file",
      message: 'Nothing has been saved. Try again in a moment.',
      isRetryable: true,
    }
  );
}
