import type { ImportField, ImportProblem } from '@/queries/imports';
import { FIELD_NAMES } from './field-names';

export interface ProblemText {
  title: string;
  /** Says what the import does about it. */
  detail: string;
  /** Whether the whole row is left out. */
  isSkipped?: boolean;
}

const NO_DUE_DATE = 'is kept in the notes, and gives no due date.';

const INVALID_VALUE_TEXTS: Partial<Record<ImportField, [expectation: string, outcome?: string]>> = {
  mobile: ['a phone number'],
  phone: ['a phone number'],
  email: ['an email address'],
  intervalWeeks: [
    'an interval of 1 to 20 weeks',
    "is kept in the notes. The row's dates, or else your default, set the interval.",
  ],
  lastShodDate: ['a full date', NO_DUE_DATE],
  nextDueDate: ['a full date', NO_DUE_DATE],
  ageYears: ['an age'],
  remindersOptIn: ['a yes or a no'],
  archived: ['a yes or a no'],
};

export function describeProblem({ code, field, value }: ImportProblem): ProblemText {
  const quotedValue = `“${value}”`;
  switch (code) {
    case 'unclosed_quote':
      return {
        title: 'A quotation mark is out of place',
        detail: "This row and all the rows after it can't be read. Take the mark out, then choose the file again.",
        isSkipped: true,
      };
    case 'missing_client':
      return { title: 'No client name', detail: `${quotedValue} won't be imported.`, isSkipped: true };
    case 'total_row':
      return { title: 'Looks like a total', detail: `${quotedValue} won't be imported.`, isSkipped: true };
    case 'extra_cells':
      return { title: 'More cells than headings', detail: `Check that ${quotedValue} landed in the right columns.` };
    case 'missing_horse':
      return { title: 'No horse name', detail: `The client is imported, with ${quotedValue} in their notes.` };
    case 'duplicate_horse':
      return { title: `${value} is listed twice`, detail: 'Imported once, with the later last shod date.' };
    case 'duplicate_client_name':
      return { title: `A second ${value}`, detail: 'The phone number is different, so this is a separate client.' };
    case 'conflicting_value':
      return {
        title: `A second ${field === 'email' ? 'email address' : 'address'} for this client`,
        detail: `${quotedValue} is kept in their notes.`,
      };
    case 'invalid_value': {
      const [expectation, outcome = 'is kept in the notes.'] = (field && INVALID_VALUE_TEXTS[field]) || ['a full date'];
      return { title: `Not ${expectation}`, detail: `${quotedValue} ${outcome}` };
    }
    case 'rounded_phone':
      return {
        title: 'Phone number has lost its last digits',
        detail: `The spreadsheet shortened it to ${value}. Type it in after importing.`,
      };
    case 'future_date':
      return {
        title: field === 'nextDueDate' ? 'Due more than one interval from now' : 'Last shod in the future',
        detail: `${quotedValue} ${NO_DUE_DATE}`,
      };
    case 'opposite_date_order':
      return {
        title: 'Day and month are the other way round',
        detail: `${quotedValue} is read the only way that makes a date. Check the others too.`,
      };
    case 'text_too_long': {
      const isNotes = field === 'clientNotes' || field === 'horseNotes';
      return {
        title: `Too much text for ${field ? FIELD_NAMES[field] : 'one cell'}`,
        detail: `${quotedValue} is ${isNotes ? 'cut to 10,000 characters' : 'shortened, and kept whole in the notes'}.`,
      };
    }
  }
}
