import io
import struct
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from PIL import ExifTags, Image

from dinewick.feedback import tasks
from tests.feedback.support import encode_image, load_cases

# Plain red, 64 by 32 pixels, with a quarter turn in its metadata.
HEIC_FILE = Path(__file__).parent / "red.heic"
# The same file with two header bytes changed. Opening it crashes pi-heif 1.4.
DAMAGED_HEIC_FILE = Path(__file__).parent / "damaged.heic"


def list_files(directory):
    return [path.relative_to(directory).as_posix() for path in directory.glob("*/*")]


def encode_camera_photo():
    """A JPEG as a phone held upright writes it: rotated by a tag, with a position."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return encode_image(exif=exif, comment="Taken at home")


@pytest.fixture
def upload_photo(submit_feedback, upload_directory):
    def upload(content):
        submit_feedback(photo=content)
        return load_cases()[-1]

    return upload


@pytest.fixture
def fetch_stored_image(upload_photo, staff, task_queue):
    def fetch(content):
        case = upload_photo(content)
        task_queue.run_all()
        return Image.open(io.BytesIO(staff.get(f"/feedback/{case.id}/photo").data))

    return fetch


def test_photo_is_stored_upright(fetch_stored_image):
    assert fetch_stored_image(encode_camera_photo()).size == (20, 40)


def test_photo_is_stored_without_metadata(fetch_stored_image):
    image = fetch_stored_image(encode_camera_photo())

    assert [marker for marker, _content in image.applist] == ["APP0"]


def test_photo_with_a_malformed_exif_tag_is_stored_upright(fetch_stored_image):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # Renames the Make tag to XResolution, whose value must be a number.
    exif_bytes = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert fetch_stored_image(encode_image(exif=exif_bytes)).size == (20, 40)


def test_large_photo_is_scaled_down(fetch_stored_image):
    assert fetch_stored_image(encode_image(Image.new("RGB", (4096, 1024)))).size == (2048, 512)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_transparency_becomes_white(fetch_stored_image, image_format):
    image = fetch_stored_image(encode_image(Image.new("RGBA", (8, 8)), image_format))

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_heic_photo_becomes_an_upright_jpeg(fetch_stored_image):
    image = fetch_stored_image(HEIC_FILE.read_bytes())

    assert (image.format, image.size) == ("JPEG", (32, 64))


def test_unprocessed_upload_is_not_served(upload_photo, owner):
    case = upload_photo(encode_camera_photo())

    assert owner.get(f"/feedback/{case.id}/photo").status_code == 404


def test_photo_is_not_served_to_another_location(upload_photo, other_owner, task_queue):
    case = upload_photo(encode_image())
    task_queue.run_all()

    assert other_owner.get(f"/feedback/{case.id}/photo").status_code == 404


def test_processing_leaves_only_the_reencoded_file(upload_photo, upload_directory, task_queue):
    case = upload_photo(encode_camera_photo())

    task_queue.run_all()

    assert list_files(upload_directory) == [f"photos/{case.id}.jpg"]


def test_undecodable_photo_keeps_the_case_and_no_file(upload_photo, upload_directory, task_queue):
    upload_photo(encode_image(Image.effect_noise((200, 200), 50))[:2000])

    task_queue.run_all()

    assert [case.photo_status for case in load_cases()] == ["failed"]
    assert list_files(upload_directory) == []


def test_photo_that_crashes_the_decoder_keeps_the_case(upload_photo, task_queue):
    upload_photo(DAMAGED_HEIC_FILE.read_bytes())

    task_queue.run_all()

    assert [case.photo_status for case in load_cases()] == ["failed"]


def test_heic_photo_past_the_pixel_limit_is_refused(submit_feedback):
    size_box = b"ispe" + struct.pack(">III", 0, 64, 64)
    huge_size_box = b"ispe" + struct.pack(">III", 0, 9000, 9000)

    response = submit_feedback(photo=HEIC_FILE.read_bytes().replace(size_box, huge_size_box))

    assert "more than 60 megapixels" in response.text


def test_storage_error_keeps_the_case(upload_photo, upload_directory):
    upload_directory.mkdir(parents=True)
    (upload_directory / "incoming").write_text("A file where the directory belongs")

    case = upload_photo(encode_image())

    (upload_directory / "incoming").unlink()
    assert case.photo_status == "failed"


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(timedelta(minutes=1), "ready"), (timedelta(days=2), "failed")]
)
def test_lost_task_is_enqueued_again_for_a_day(
    upload_photo, task_queue, time_machine, delay, expected_status
):
    upload_photo(encode_image())
    task_queue.clear()
    time_machine.move_to(datetime.now(UTC) + delay)

    tasks.enqueue_overdue_photo_jobs()
    task_queue.run_all()

    assert [case.photo_status for case in load_cases()] == [expected_status]


def test_deleting_the_case_deletes_the_photo(upload_photo, upload_directory, owner, task_queue):
    case = upload_photo(encode_image())
    task_queue.run_all()

    owner.delete(f"/feedback/{case.id}")
    task_queue.run_all()

    assert list_files(upload_directory) == []


def test_deleting_the_case_deletes_an_unprocessed_upload(
    upload_photo, upload_directory, owner, task_queue
):
    case = upload_photo(encode_image())

    owner.delete(f"/feedback/{case.id}")
    task_queue.run_all()

    assert list_files(upload_directory) == []


def test_only_an_upload_without_a_job_is_deleted(upload_photo, upload_directory, time_machine):
    case = upload_photo(encode_image())
    (upload_directory / "incoming" / "orphan").write_bytes(encode_image())
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=2))

    tasks.delete_orphan_uploads()

    assert list_files(upload_directory) == [f"incoming/{case.id}"]


def test_same_form_with_another_photo_creates_another_case(submit_feedback):
    submit_feedback(encode_image(Image.new("RGB", (9, 9), "red")))
    submit_feedback(encode_image(Image.new("RGB", (9, 9), "blue")))

    assert len(load_cases()) == 2


def test_same_form_with_the_same_photo_creates_one_case(submit_feedback):
    submit_feedback(encode_image())
    submit_feedback(encode_image())

    assert len(load_cases()) == 1
