"""Small files whose parsing would take minutes or gigabytes."""

from tests.support.billing import get_error
from tests.support.imports import build_workbook, post_preview, replace_in_workbook


def test_row_number_past_the_end_of_a_worksheet_is_refused(farrier):
    workbook = build_workbook(Clients=[["Client"], ["Jo Hartley"]])

    response = post_preview(farrier, replace_in_workbook(workbook, b'<row r="2"', b'<row r="2000000000"'))

    assert get_error(response) == (422, "damaged_file")


def test_long_note_shared_by_thousands_of_horses_is_refused(farrier):
    content = f"Client,Horses,Notes\nJo Hartley,{'Ace/' * 5000},{'x' * 100_000}"

    assert get_error(post_preview(farrier, content.encode())) == (422, "unpacked_too_large")
