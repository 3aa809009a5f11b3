from typing import Annotated, Literal

from pydantic import Base64Bytes, Field

from pritchel.schemas import CalendarDate, Schema
from pritchel.sync.payloads import ClientPayload

MAX_COLUMN_COUNT = 256

ImportField = Literal[
    "clientName",
    "firstName",
    "lastName",
    "company",
    "mobile",
    "phone",
    "phoneLabel",
    "email",
    "address",
    "addressLine1",
    "addressLine2",
    "town",
    "postcode",
    "remindersOptIn",
    "clientNotes",
    "clientReference",
    "horseName",
    "intervalWeeks",
    "lastShodDate",
    "nextDueDate",
    "breed",
    "ageYears",
    "ageRecordedOn",
    "colour",
    "workType",
    "handlingWarning",
    "archived",
    "addedOn",
    "horseNotes",
    "horseReference",
]
DateOrder = Literal["dayFirst", "monthFirst"]
ProblemCode = Literal[
    "unclosed_quote",
    "missing_client",
    "total_row",
    "extra_cells",
    "missing_horse",
    "duplicate_horse",
    "duplicate_client_name",
    "conflicting_value",
    "invalid_value",
    "rounded_phone",
    "future_date",
    "opposite_date_order",
    "text_too_long",
]


class ImportRequest(Schema):
    content: Base64Bytes
    sheet_name: str | None = Field(None, description="Null selects the sheet with the most recognised headers.")
    fields: Annotated[list[ImportField | None], Field(max_length=MAX_COLUMN_COUNT)] | None = Field(
        None, description="The field of each column, by index. Null derives them from the headers."
    )
    date_order: DateOrder | None = Field(None, description="Null derives it from the file and the account's region.")


class ImportColumn(Schema):
    header: str
    field: ImportField | None
    samples: list[str] = Field(description="The first distinct values. Empty when the column has none.")


class ImportProblem(Schema):
    row_number: int = Field(description="As a spreadsheet numbers it, from 1.")
    code: ProblemCode
    field: ImportField | None = None
    value: str = ""


class ImportedHorse(Schema):
    name: str
    breed: str | None
    age_years: int | None
    age_recorded_on: CalendarDate | None
    colour: str | None
    work_type: str | None
    interval_weeks: int
    handling_warning: str
    archived: bool
    added_on: CalendarDate
    notes: str
    last_shod_date: CalendarDate | None


class ImportedClient(ClientPayload):
    has_reminder_choice: bool = Field(description="Whether the file states `remindersOptIn` for this client.")
    horses: list[ImportedHorse]


class AmbiguousDate(Schema):
    text: str
    date: CalendarDate
    order: DateOrder


class ImportPreview(Schema):
    sheet_names: list[str] = Field(description="Empty for a CSV file.")
    sheet_name: str | None
    header_row_number: int | None
    row_count: int
    columns: list[ImportColumn]
    ambiguous_date: AmbiguousDate | None = Field(description="The first date that the other order would change.")
    clients: list[ImportedClient]
    problems: list[ImportProblem]
