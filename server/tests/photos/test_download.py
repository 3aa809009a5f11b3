from io import BytesIO
from uuid import UUID

import pytest
from PIL import ExifTags, Image

from pritchel.sync.purge import purge_all_tombstones
from tests.support.photos import build_image, list_stored_files, upload_original

JPEG = build_image()


def create_uploaded_photo(device, content=JPEG):
    photo = device.create("photo")
    return photo | upload_original(device, photo, content).json()


def get_thumbnail(device, photo):
    return Image.open(BytesIO(device.request("GET", photo["remotePath"], params={"size": "thumbnail"}).content))


def test_the_original_is_served_unchanged_and_privately_cacheable(farrier):
    response = farrier.request("GET", create_uploaded_photo(farrier)["remotePath"])

    assert response.content == JPEG
    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"
    assert "Content-Encoding" not in response.headers


def test_the_thumbnail_has_a_long_edge_of_400_pixels(farrier):
    assert get_thumbnail(farrier, create_uploaded_photo(farrier)).size == (400, 300)


def test_the_thumbnail_is_upright(farrier):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert get_thumbnail(farrier, create_uploaded_photo(farrier, build_image(exif=exif))).size == (300, 400)


@pytest.mark.parametrize("size", ["original", "thumbnail"])
def test_another_accounts_photo_id_gets_404(farrier, other_farrier, size):
    photo = create_uploaded_photo(farrier)

    assert other_farrier.request("GET", photo["remotePath"], params={"size": size}).status_code == 404


def test_a_request_with_no_session_gets_401(api, farrier):
    assert api.get(create_uploaded_photo(farrier)["remotePath"]).status_code == 401


def test_a_photo_that_is_not_uploaded_gets_404(farrier):
    assert farrier.request("GET", f"/photos/{farrier.create('photo')['id']}").status_code == 404


def test_the_purge_removes_only_the_files_of_expired_tombstones(farrier, context, clock, settings):
    kept_photo = create_uploaded_photo(farrier)
    farrier.delete("photo", create_uploaded_photo(farrier))
    clock.advance(days=31)

    purge_all_tombstones(context)

    file_names = sorted(path.name for path in list_stored_files(settings))
    assert file_names == [f"{kept_photo['id']}.original.jpg", f"{kept_photo['id']}.thumbnail.jpg"]


def test_deleting_an_owners_files_keeps_other_accounts_files(farrier, other_farrier, context, settings):
    create_uploaded_photo(farrier)
    create_uploaded_photo(other_farrier)

    context.photo_store.delete_owner(UUID(farrier.id))

    assert {path.parent.name for path in list_stored_files(settings)} == {other_farrier.id}
