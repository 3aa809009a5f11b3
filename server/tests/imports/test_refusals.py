from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.billing import get_error
from tests.support.imports import build_workbook, post_preview


def build_zip(name, content):
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return output.getvalue()


def build_rows(row_count):
    return b"Client\n" + b"".join(b"Client %d\n" % index for index in range(row_count))


REFUSED_FILES = {
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(64), "legacy_workbook"),
    "pdf": (b"%PDF-1.7\n", "pdf_file"),
    "jpeg": (b"\xff\xd8\xff\xe0", "image_file"),
    "vcard": (b"BEGIN:VCARD\nFN:Jo\nEND:VCARD\n", "vcard_file"),
    "html": (b"<html><table></table></html>", "unsupported_file"),
    "binary": (bytes(range(256)), "unsupported_file"),
    "ods": (build_zip("content.xml", "<office/>"), "unsupported_file"),
    "truncated_xlsx": (build_workbook(Sheet=[["Client"], ["Jo"]])[:-200], "damaged_file"),
    "no_bytes": (b"", "empty_file"),
    "only_headers": (b"Client,Horse\n", "empty_file"),
    "blank_workbook": (build_workbook(Sheet=[]), "empty_file"),
    "rows": (build_rows(10_001), "too_many_rows"),
    "columns": (b"Client" + b",x" * 256, "too_many_columns"),
    "unpacked_size": (build_zip("xl/workbook.xml", bytes(25 * 1024 * 1024 + 1)), "unpacked_too_large"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_a_refusal_names_its_cause(farrier, name):
    content, expected_code = REFUSED_FILES[name]
    assert get_error(post_preview(farrier, content)) == (422, expected_code)


@pytest.mark.parametrize("byte_count", [5 * 1024 * 1024 + 1, 6 * 1024 * 1024])
def test_a_file_over_5_mb_is_refused(farrier, byte_count):
    assert get_error(post_preview(farrier, b"x" * byte_count)) == (413, "payload_too_large")


def test_a_file_of_10_000_rows_is_read(farrier):
    assert len(post_preview(farrier, build_rows(10_000)).json()["clients"]) == 10_000


def test_a_preview_stores_nothing(farrier):
    assert post_preview(farrier, b"Client,Horse\nJo,Ace\n").status_code == 200
    assert farrier.list_records("clients") == []
