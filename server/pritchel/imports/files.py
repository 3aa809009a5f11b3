"""Chooses the reader for an uploaded file, or refuses the file with a code that names the cause."""

import re
from io import BytesIO
from zipfile import ZipFile

from pritchel.errors import ApiError, build_payload_too_large_error
from pritchel.exports.cells import IMPORTABLE_FILE_NAME
from pritchel.imports.csv_files import read_csv
from pritchel.imports.sheets import MAX_UNPACKED_BYTES, Sheet, build_refusal
from pritchel.imports.workbooks import read_workbook

MAX_FILE_BYTES = 5 * 1024 * 1024

_REFUSED_SIGNATURES = {
    # A workbook with a password has the same container as .xls.
    "legacy_workbook": rb"\xd0\xcf\x11\xe0",
    "pdf_file": rb"%PDF",
    "image_file": rb"\xff\xd8\xff|\x89PNG|....ftyp",
    "vcard_file": rb"(?:\xef\xbb\xbf)?BEGIN:VCARD",
    "unsupported_file": rb"(?i)(?:\xef\xbb\xbf)?\s*(?:<\?xml|<!doctype|<html|<table|\{\\rtf)",
}


def read_sheet(content: bytes, sheet_name: str | None) -> Sheet:
    if len(content) > MAX_FILE_BYTES:
        raise build_payload_too_large_error("file", MAX_FILE_BYTES)
    for code, signature in _REFUSED_SIGNATURES.items():
        if re.match(signature, content, re.DOTALL):
            raise build_refusal(code, "The file is neither CSV nor .xlsx.")
    if not content.startswith(b"PK\x03\x04"):
        return read_csv(content)
    try:
        return _read_archive(content, sheet_name)
    except ApiError:
        raise
    # zipfile and openpyxl raise many unrelated exception types for a malformed file.
    except Exception as error:
        raise build_refusal("damaged_file", f"Reading the archive raised {type(error).__name__}.") from error


def _read_archive(content: bytes, sheet_name: str | None) -> Sheet:
    with ZipFile(BytesIO(content)) as archive:
        # zipfile never returns more than an entry's declared size.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise build_refusal("unpacked_too_large", f"The archive unpacks to over {MAX_UNPACKED_BYTES} bytes.")
        if IMPORTABLE_FILE_NAME in archive.namelist():
            return read_csv(archive.read(IMPORTABLE_FILE_NAME))
        if "xl/workbook.xml" not in archive.namelist():
            raise build_refusal("unsupported_file", "The archive is neither .xlsx nor an export.")
    return read_workbook(content, sheet_name)
