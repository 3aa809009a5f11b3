"""Validates an uploaded JPEG by decoding it, and makes its thumbnail from the same decode."""

from contextlib import suppress
from io import BytesIO

from PIL import ImageOps
from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile

from pritchel.errors import ApiError

MAX_PIXEL_COUNT = 40_000_000
THUMBNAIL_EDGE_PIXELS = 400
THUMBNAIL_QUALITY = 80


def _build_pixel_limit_error() -> ApiError:
    return ApiError(413, "image_too_large", f"The image exceeds {MAX_PIXEL_COUNT} pixels.")


def create_thumbnail(content: bytes) -> bytes:
    """Raise a 4xx `ApiError` unless `content` is a complete JPEG of at most `MAX_PIXEL_COUNT` pixels."""
    try:
        image = JpegImageFile(BytesIO(content))
    except (SyntaxError, OSError) as error:
        raise ApiError(415, "not_a_jpeg", "The file does not have a valid JPEG header.") from error
    except DecompressionBombError as error:
        raise _build_pixel_limit_error() from error
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise _build_pixel_limit_error()

    # `Image.thumbnail` rounds the short edge of a very narrow image to 0 pixels, which JPEG cannot encode.
    scale = min(1, THUMBNAIL_EDGE_PIXELS / max(image.size))
    thumbnail_size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    try:
        # The decoder reads the whole stream, but at a reduced scale.
        image.draft("RGB", thumbnail_size)
        image.load()
    except OSError as error:
        raise ApiError(422, "damaged_jpeg", "The JPEG data is truncated or corrupt.") from error

    thumbnail = image.resize(thumbnail_size)
    # Pillow raises many unrelated exception types for malformed EXIF data, which does not make the photo unusable.
    with suppress(Exception):
        ImageOps.exif_transpose(thumbnail, in_place=True)
    output = BytesIO()
    thumbnail.convert("RGB").save(output, "JPEG", quality=THUMBNAIL_QUALITY)
    return output.getvalue()
