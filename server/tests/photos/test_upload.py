from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.photos import build_image, list_stored_files, upload_original

JPEG = build_image()
MAX_FILE_BYTES = 15 * 1024 * 1024


def build_jpeg_header_with_size(width, height):
    size_offset = JPEG.index(b"\xff\xc0") + 5
    return JPEG[:size_offset] + height.to_bytes(2) + width.to_bytes(2) + JPEG[size_offset + 4 :]


@pytest.fixture
def photo(farrier):
    return farrier.create("photo")


def test_upload_publishes_the_remote_path_without_a_new_version(farrier, photo):
    cursor = farrier.pull()["cursor"]

    response = upload_original(farrier, photo, JPEG)

    assert response.json() == {"remotePath": f"/photos/{photo['id']}"}
    assert farrier.pull(cursor)["changes"]["photos"] == [photo | response.json()]


def test_the_same_bytes_again_succeed(farrier, photo, settings):
    upload_original(farrier, photo, JPEG)

    assert upload_original(farrier, photo, JPEG).status_code == 200
    assert len(list_stored_files(settings)) == 2


def test_different_bytes_get_409_and_the_original_is_unchanged(farrier, photo):
    upload_original(farrier, photo, JPEG)

    response = upload_original(farrier, photo, build_image((300, 200)))

    assert (response.status_code, response.json()["code"]) == (409, "original_differs")
    assert farrier.request("GET", f"/photos/{photo['id']}").content == JPEG


def test_only_one_of_two_concurrent_different_uploads_succeeds(farrier, photo):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda content: upload_original(farrier, photo, content), [JPEG, build_image()])

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b"", 415, "not_a_jpeg", id="empty"),
        pytest.param(build_image(image_format="PNG"), 415, "not_a_jpeg", id="png"),
        pytest.param(JPEG[:100], 415, "not_a_jpeg", id="truncated_header"),
        pytest.param(JPEG[:-2000], 422, "damaged_jpeg", id="truncated_data"),
        pytest.param(JPEG.ljust(MAX_FILE_BYTES + 1), 413, "payload_too_large", id="one_byte_over_15_mb"),
        pytest.param(JPEG.ljust(2 * MAX_FILE_BYTES), 413, "payload_too_large", id="30_mb"),
        pytest.param(build_jpeg_header_with_size(8000, 5001), 413, "image_too_large", id="over_40_megapixels"),
        pytest.param(build_jpeg_header_with_size(65000, 65000), 413, "image_too_large", id="4_gigapixels"),
    ],
)
def test_a_bad_file_is_refused_and_leaves_nothing(farrier, photo, settings, content, expected_status, expected_code):
    response = upload_original(farrier, photo, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert list_stored_files(settings) == []
    assert farrier.get_record("photos", photo["id"])["remotePath"] is None


def test_a_file_of_exactly_15_mb_is_accepted(farrier, photo):
    assert upload_original(farrier, photo, JPEG.ljust(MAX_FILE_BYTES)).status_code == 200


def test_a_very_narrow_image_is_accepted(farrier, photo):
    assert upload_original(farrier, photo, build_image((16, 30_000))).status_code == 200


def test_a_photo_with_no_record_gets_404(farrier, settings):
    assert upload_original(farrier, {"id": uuid4()}, JPEG).status_code == 404
    assert list_stored_files(settings) == []


def test_another_accounts_photo_id_gets_404(other_farrier, photo, settings):
    assert upload_original(other_farrier, photo, JPEG).status_code == 404
    assert list_stored_files(settings) == []


def test_a_deleted_photo_accepts_its_file_so_that_it_can_be_restored(farrier, photo):
    farrier.delete("photo", photo)

    assert upload_original(farrier, photo, JPEG).status_code == 200


def test_a_photo_taken_during_the_trial_uploads_after_it_ends(farrier, photo, clock):
    clock.advance(days=20)

    assert upload_original(farrier, photo, JPEG).status_code == 200


def test_upload_to_an_unmounted_volume_gets_503_and_is_not_acknowledged(farrier, photo, settings):
    settings.photo_directory.rmdir()

    response = upload_original(farrier, photo, JPEG)

    assert (response.status_code, response.json()["code"]) == (503, "photo_storage_unavailable")
    assert farrier.get_record("photos", photo["id"])["remotePath"] is None
