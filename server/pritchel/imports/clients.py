"""Reads the client of one row, and merges the rows of one client."""

from dataclasses import dataclass, field

from pritchel.imports.addresses import Address, read_address
from pritchel.imports.phones import Phone, format_phone, read_phones
from pritchel.imports.rows import Cell, Row
from pritchel.imports.schemas import ImportedClient, ImportedHorse
from pritchel.imports.values import build_match_key, parse_boolean, parse_email


@dataclass
class ClientDraft:
    first_row: Row
    name: str
    """Empty when the row names no client."""
    phones: list[Phone]
    email: str | None
    address: Address
    reminders_opt_in: bool | None
    notes: list[str]
    horses: dict[str, ImportedHorse] = field(default_factory=dict)
    """Keyed by the horse's reference or name."""


def read_client(row: Row, region_code: str) -> ClientDraft:
    notes = row.list_notes("clientNotes")
    full_names = [cell.text for cell in row.list_cells("clientName")]
    name = next(iter(full_names), "") or f"{row.get_text('firstName')} {row.get_text('lastName')}".strip()
    notes += row.list_notes("clientName")[1:] + (row.list_notes("company") if name else [])
    email = row.read_value("email", lambda cell: parse_email(cell.text), notes)
    if email and row.get_text("email").count("@") > 1:
        notes += [note for note in row.list_notes("email") if not note.endswith(f": {email}")]
    return ClientDraft(
        first_row=row,
        name=row.fit_line("clientName", name or row.get_text("company"), notes),
        phones=read_phones(row, region_code, notes),
        email=email and row.fit_line("email", email, notes),
        address=read_address(row, notes),
        reminders_opt_in=row.read_value("remindersOptIn", lambda cell: parse_boolean(cell.text), notes),
        notes=notes,
    )


def is_same_client(first: ClientDraft, second: ClientDraft) -> bool:
    """Two rows with one name are one client, unless their mobiles or landlines differ and nothing else links them."""
    first_details, second_details = (
        {build_match_key(detail) for detail in (draft.email, draft.address.line1, draft.address.postcode) if detail}
        | {phone.number for phone in draft.phones}
        for draft in (first, second)
    )
    first_kinds, second_kinds = ({phone.is_mobile for phone in draft.phones} for draft in (first, second))
    return bool(first_details & second_details) or not first_kinds & second_kinds


def merge_client(target: ClientDraft, source: ClientDraft) -> None:
    """Fill the gaps in `target`. A value that conflicts with it is reported and kept in the notes."""
    row = source.first_row
    target.notes += source.notes
    target.phones += [phone for phone in source.phones if phone not in target.phones]
    if _is_conflict(target.email, source.email):
        row.reject_cell("conflicting_value", Cell("email", "Other email", source.email or ""), target.notes)
    target.email = target.email or source.email
    part_pairs = list(zip(target.address, source.address, strict=True))
    if any(_is_conflict(*pair) for pair in part_pairs):
        address_text = ", ".join(filter(None, source.address))
        row.reject_cell("conflicting_value", Cell("address", "Other address", address_text), target.notes)
    else:
        target.address = Address(*(target_part or source_part for target_part, source_part in part_pairs))
    # One refusal outweighs any number of consents.
    if target.reminders_opt_in is not False and source.reminders_opt_in is not None:
        target.reminders_opt_in = source.reminders_opt_in


def build_client(draft: ClientDraft, region_code: str) -> ImportedClient:
    numbers = list(dict.fromkeys(phone.number for phone in sorted(draft.phones, key=lambda phone: not phone.is_mobile)))
    phone_notes = [f"Other phone: {format_phone(number, region_code)}" for number in numbers[1:]]
    return ImportedClient(
        name=draft.name,
        phone=next(iter(numbers), None),
        email=draft.email,
        address_line1=draft.address.line1,
        address_line2=draft.address.line2 or None,
        town=draft.address.town,
        postcode=draft.address.postcode,
        notes=draft.first_row.fit_notes("clientNotes", draft.notes + phone_notes),
        reminders_opt_in=draft.reminders_opt_in or False,
        has_reminder_choice=draft.reminders_opt_in is not None,
        horses=list(draft.horses.values()),
    )


def _is_conflict(first: str | None, second: str | None) -> bool:
    return bool(first and second and build_match_key(first) != build_match_key(second))
