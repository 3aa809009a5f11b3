import csv
from io import BytesIO, StringIO
from zipfile import ZipFile


def download_content(device, **params):
    response = device.request("GET", "/exports/archive", params=params)
    assert response.status_code == 200, response.text
    return response.content


def download_archive(device, **params):
    return ZipFile(BytesIO(download_content(device, **params)))


def read_table(archive, name):
    return list(csv.DictReader(StringIO(archive.read(name).decode("utf-8-sig"), newline="")))


def pick_values(row, *headers):
    return [row[header] for header in headers]
