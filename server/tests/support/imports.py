import datetime as dt
from base64 import b64encode
from io import BytesIO
from pathlib import Path
from zipfile import ZipFile

from openpyxl import Workbook

from pritchel.imports.schemas import ImportRequest
from pritchel.imports.service import build_preview

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "dev" / "sample-imports"
TODAY = dt.date(2027, 3, 1)


def preview_file(content, region_code="GB", **options):
    """Return the preview of `content`, which is text or bytes, for an account whose default interval is 7 weeks."""
    request = ImportRequest(content=b64encode(content.encode() if isinstance(content, str) else content), **options)
    return build_preview(request, region_code=region_code, default_interval_weeks=7, today=TODAY)


def preview_sample(name):
    return preview_file((SAMPLE_DIRECTORY / name).read_bytes())


def post_preview(device, content):
    return device.request("POST", "/imports/preview", json={"content": b64encode(content).decode()})


def list_problems(preview):
    return [(problem.row_number, problem.code) for problem in preview.problems]


def list_horse_names(preview):
    return [(client.name, [horse.name for horse in client.horses]) for client in preview.clients]


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def replace_in_workbook(workbook, old_xml, new_xml):
    output = BytesIO()
    with ZipFile(BytesIO(workbook)) as source, ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_xml, new_xml))
    return output.getvalue()
