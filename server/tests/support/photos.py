from io import BytesIO

from PIL import Image


def build_image(size=(1200, 900), image_format="JPEG", **options):
    output = BytesIO()
    Image.effect_noise(size, 20).save(output, image_format, **options)
    return output.getvalue()


def upload_original(device, photo, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return device.request("PUT", f"/photos/{photo['id']}/original", files=files)


def list_stored_files(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]
