import io

from PIL import ExifTags, Image

from larkline.media.uploads import CHUNK_BYTE_COUNT, MAX_IMAGE_BYTE_COUNT

PDF_CONTENT = b"%PDF-1.4 workbook"


def create_jpeg(size=(40, 20)):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    buffer = io.BytesIO()
    Image.new("RGB", size).save(buffer, "JPEG", exif=exif)
    return buffer.getvalue()


def upload_file(client, content, file_name="photo.jpg", **params):
    return client.post("/media", files={"file": (file_name, content)}, params=params).json()


def test_image_loses_its_location_data(client):
    url = upload_file(client, create_jpeg())["url"]

    assert not Image.open(io.BytesIO(client.get(url).content)).getexif()


def test_large_image_is_downscaled(client):
    media = upload_file(client, create_jpeg((3200, 1600)))

    assert (media["width"], media["height"]) == (1600, 800)


def test_image_over_25_mb_is_refused(client):
    content = create_jpeg() + bytes(MAX_IMAGE_BYTE_COUNT)

    assert upload_file(client, content)["code"] == "image_too_large"


def test_truncated_image_is_refused(client):
    assert upload_file(client, create_jpeg()[:200])["code"] == "image_unreadable"


def test_html_with_an_image_name_is_served_as_a_download(client):
    url = upload_file(client, b"<script>alert(1)</script>")["url"]

    assert client.get(url).headers["Content-Type"] == "application/octet-stream"


def test_range_request_returns_the_range(client):
    url = upload_file(client, PDF_CONTENT, "workbook.pdf")["url"]

    assert client.get(url, headers={"Range": "bytes=1-3"}).content == b"PDF"


def test_private_file_has_no_public_url(client):
    media = upload_file(client, PDF_CONTENT, isPrivate=True)

    assert client.get(f"/media/{media['id']}").status_code == 404


def test_signed_url_serves_a_private_file(client):
    url = upload_file(client, PDF_CONTENT, isPrivate=True)["url"]

    assert client.get(url).content == PDF_CONTENT


def test_signed_url_expires_after_2_hours(client, clock):
    url = upload_file(client, PDF_CONTENT, isPrivate=True)["url"]
    clock.advance_time(hours=2)

    assert client.get(url).status_code == 404


def test_percent_encoded_file_name_is_decoded(client):
    assert upload_file(client, PDF_CONTENT, "My%20workbook.pdf")["fileName"] == "My workbook.pdf"


def test_small_file_with_too_many_pixels_is_refused(client):
    buffer = io.BytesIO()
    Image.new("1", (8001, 8000)).save(buffer, "PNG")

    assert upload_file(client, buffer.getvalue())["code"] == "image_too_large"


def test_file_of_several_chunks_is_stored_whole(client):
    content = PDF_CONTENT + bytes(2 * CHUNK_BYTE_COUNT) + b"%%EOF"

    url = upload_file(client, content, "workbook.pdf")["url"]

    assert client.get(url).content == content
