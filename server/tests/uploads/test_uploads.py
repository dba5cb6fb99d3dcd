from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from medivi.mail.models import OutboxMessage
from medivi.uploads.errors import UploadNotFoundError
from medivi.uploads.links import create_operator_link
from medivi.uploads.models import Upload
from medivi.uploads.routes import MAX_UPLOAD_BYTES
from medivi.uploads.service import attach_upload, delete_unattached_uploads, get_upload_path
from medivi.uploads.settings import UploadSettings
from tests.uploads.factories import create_upload, encode_image, send_file


@pytest.fixture
def attached_id(customer, context):
    upload_id = create_upload(customer)
    attach_upload(context, upload_id, customer.user.id, field="photoId")
    context.commit()
    return upload_id


@pytest.mark.parametrize(
    ("filename", "expected"), [("../../giấy phép.png", "giay_phep.jpg"), ("药.png", "png.jpg")]
)
def test_filename_is_sanitised(server, customer, filename, expected):
    send_file(customer, encode_image(Image.new("RGB", (8, 8)), "PNG"), filename)

    assert [upload.filename for upload in server.list_rows(Upload)] == [expected]


def test_file_that_is_not_an_image_is_refused_with_the_reason(server, customer):
    response = send_file(customer, BytesIO(b"%PDF-1.7"), "licence.jpg")

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")
    assert server.count_rows(Upload) == 0


def test_file_over_the_byte_limit_is_refused_with_the_limit(customer):
    response = send_file(customer, BytesIO(bytes(MAX_UPLOAD_BYTES + 1)))

    assert (response.status_code, response.json["limit"]) == (413, MAX_UPLOAD_BYTES)


def test_upload_over_the_hourly_quota_is_refused(server, customer):
    server.override_settings(uploads=UploadSettings(hourly_quota_per_user=1))
    create_upload(customer)

    assert send_file(customer, BytesIO(b"")).json["code"] == "rate_limited"


def test_another_users_upload_cannot_be_attached(server, customer, context):
    upload_id = create_upload(server.create_customer())

    with pytest.raises(UploadNotFoundError):
        attach_upload(context, upload_id, customer.user.id, field="photoId")


def test_only_unattached_uploads_are_deleted_after_a_day(
    server, customer, context, clock, attached_id
):
    abandoned_id = create_upload(customer)
    clock.shift(timedelta(hours=25))
    recent_id = create_upload(customer)

    server.run_job(delete_unattached_uploads)

    assert {upload.id for upload in server.list_rows(Upload)} == {attached_id, recent_id}
    assert not get_upload_path(context, abandoned_id).exists()


def test_mailed_link_opens_the_photo_without_a_session(server, attached_id):
    server.run_operator_command(f"mail_upload_link('{attached_id}')")

    with server.anonymous.get(server.list_rows(OutboxMessage)[0].body) as response:
        assert Image.open(BytesIO(response.data)).size == (40, 30)
        assert response.headers["Cache-Control"] == "no-store"


def test_link_expires_after_a_day(server, context, clock, attached_id):
    link = create_operator_link(context, attached_id)
    clock.shift(timedelta(hours=24))

    assert server.anonymous.get(link).json["code"] == "upload_link_expired"


def test_link_does_not_open_another_photo(server, customer, context, attached_id):
    link = create_operator_link(context, attached_id)

    response = server.anonymous.get(link.replace(str(attached_id), str(create_upload(customer))))

    assert response.status_code == 404
