"""Sends corrupted files to the routes that decode them. `route_client` asserts on each response."""

from base64 import b64encode
from io import BytesIO
from typing import get_args
from zipfile import ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image

from pritchel.imports.schemas import ImportField
from tests.support.imports import build_workbook, replace_in_workbook
from tests.support.malformed_values import JSON_TEXTS, add_boundary_examples, render_bytes, run_seeded

WORKBOOK = build_workbook(Clients=[["Client", "Horse", "Interval"], ["Jo Hartley", "Ace", 6]])
WORKSHEET = ZipFile(BytesIO(WORKBOOK)).read("xl/worksheets/sheet1.xml")


def build_jpeg_with_exif():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera", ExifTags.Base.XResolution: 72})
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.ISOSpeedRatings] = 100
    output = BytesIO()
    Image.linear_gradient("L").resize((16, 8)).save(output, "JPEG", exif=exif, optimize=True)
    return output.getvalue()


def corrupt_bytes(content):
    """Return a strategy that overwrites a few bytes of `content`."""
    edits = st.dictionaries(st.sampled_from(range(len(content))), st.integers(0, 255), min_size=1, max_size=4)
    return edits.map(lambda values: bytes(values.get(index, byte) for index, byte in enumerate(content)))


def preview_import(route_client, content, **options):
    body = {"content": b64encode(content).decode()} | options
    return route_client.send_request("POST", "/imports/preview", json=body)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@run_seeded(example_count=120)
@given(content=corrupt_bytes(build_jpeg_with_exif()) | st.binary())
def test_corrupt_photo_is_not_a_server_error(route_client, content):
    route_client.send_request("PUT", f"/photos/{route_client.photo_id}/original", files={"file": content})


@run_seeded(example_count=5)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_multipart_headers_are_not_a_server_error(route_client, value):
    disposition = b'Content-Disposition: form-data; name="file"; filename=' + render_bytes(value)

    route_client.send_request(
        "PUT",
        f"/photos/{route_client.photo_id}/original",
        headers={"Content-Type": "multipart/form-data; boundary=b"},
        content=b"--b\r\n" + disposition + b"\r\n\r\ncontent\r\n--b--\r\n",
    )


@run_seeded(example_count=20)
@add_boundary_examples
@given(value=JSON_TEXTS)
def test_malformed_cell_in_each_import_field_is_not_a_server_error(route_client, value):
    fields = ["clientName", "horseName", *get_args(ImportField)]
    cell = b'"' + render_bytes(value).replace(b'"', b'""') + b'"'
    rows = [b"Jo %d,Ace" % index + b"," * (index + 1) + cell for index in range(len(fields) - 2)]

    preview_import(route_client, b"\n".join(rows), fields=fields)


@run_seeded(example_count=30)
@given(worksheet=corrupt_bytes(WORKSHEET))
def test_corrupt_workbook_is_not_a_server_error(route_client, worksheet):
    preview_import(route_client, replace_in_workbook(WORKBOOK, WORKSHEET, worksheet))
