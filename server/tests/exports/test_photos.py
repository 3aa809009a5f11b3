from uuid import UUID

import pytest
from defusedxml.ElementTree import fromstring

from pritchel.auth.dependencies import get_current_farrier
from pritchel.exports.archive import stream_archive, write_snapshot
from tests.support.exports import download_archive, pick_values, read_table
from tests.support.photos import build_image, upload_original

IMAGE = build_image((64, 48))
POINTS = [{"x": 0.25, "y": 0.25}, {"x": 0.75, "y": 0.5}]


def add_photo(farrier, client_name="Jo Hartley", horse_name="Ace", **fields):
    horse = farrier.create("horse", clientId=farrier.create("client", name=client_name)["id"], name=horse_name)
    visit = farrier.create("visit", horseId=horse["id"], date="2027-02-26")
    photo = farrier.create("photo", horseId=horse["id"], visitId=visit["id"], section="LF", **fields)
    upload_original(farrier, photo, IMAGE)


def list_photo_paths(archive):
    return sorted(name for name in archive.namelist() if not name.endswith(".csv"))


def test_an_original_is_filed_by_client_horse_and_visit_date(farrier):
    add_photo(farrier, hoofView="sole")
    archive = download_archive(farrier, photos=True)
    [row] = read_table(archive, "photos.csv")
    assert row["File"] == "photos/Jo Hartley/Ace/2027-02-26/083000 LF sole.jpg"
    assert archive.read(row["File"]) == IMAGE


def test_an_unassigned_photo_is_filed_by_the_date_it_was_taken(farrier):
    upload_original(farrier, farrier.create("photo"), IMAGE)
    assert list_photo_paths(download_archive(farrier, photos=True)) == ["photos/Unassigned/2027-03-01/083000.jpg"]


def test_without_photos_the_markup_is_still_in_a_table(farrier):
    add_photo(farrier, markup=[{"tool": "arrow", "colour": "red", "points": POINTS}])
    archive = download_archive(farrier)
    [row] = read_table(archive, "photo-markup.csv")
    assert pick_values(row, "Tool", "Points (x and y, from 0 to 1)") == ["arrow", "[0.2500 0.2500] [0.7500 0.5000]"]
    assert list_photo_paths(archive) == []


def test_markup_is_drawn_over_a_link_to_the_original(farrier):
    label = {"tool": "text", "colour": "white", "points": POINTS[:1], "text": "<crack> & flare"}
    add_photo(farrier, markup=[{"tool": "circle", "colour": "red", "points": POINTS}, label])
    archive = download_archive(farrier, photos=True)
    drawing = fromstring(archive.read("photos/Jo Hartley/Ace/2027-02-26/083000 LF markup.svg"))
    assert drawing.find(".//{*}image").get("href") == "083000%20LF.jpg"
    assert pick_values(drawing.find(".//{*}ellipse").attrib, "cx", "rx") == ["1024.0", "512.0"]
    assert drawing.find(".//{*}text").text == "<crack> & flare"


@pytest.mark.parametrize(
    ("name", "expected_segment"),
    [
        ("../../notes", "notes"),
        ("..", "Unnamed"),
        ("C:\\Yard", "C Yard"),
        ("．．／up", "up"),
        ("CON", "_CON"),
        ("é" * 200, "é" * 50),
    ],
)
def test_a_name_stays_inside_its_directory(farrier, name, expected_segment):
    add_photo(farrier, client_name=name, horse_name=name)
    expected_path = f"photos/{expected_segment}/{expected_segment}/2027-02-26/083000 LF.jpg"
    assert list_photo_paths(download_archive(farrier, photos=True)) == [expected_path]


def test_namesakes_get_separate_directories(farrier):
    add_photo(farrier, client_name="Jo")
    add_photo(farrier, client_name="JO")
    paths = list_photo_paths(download_archive(farrier, photos=True))
    assert {path.split("/")[1].lower() for path in paths} == {"jo", "jo (2)"}


def test_the_summary_counts_a_photo_that_is_not_uploaded(farrier):
    add_photo(farrier)
    farrier.create("photo")
    summary = farrier.request("GET", "/exports/summary").json()
    assert pick_values(summary, "clientCount", "visitCount", "photoCount", "missingPhotoCount") == [1, 1, 1, 1]
    assert summary["photoByteCount"] == len(IMAGE) + 250


def test_streaming_holds_no_database_connection(farrier, context):
    add_photo(farrier)
    snapshot = write_snapshot(context, get_current_farrier(UUID(farrier.id), context), includes_photos=True)
    chunks = stream_archive(snapshot, context.photo_store)
    assert next(chunks).startswith(b"PK")
    assert context.engine.pool.checkedout() == 0
    chunks.close()
