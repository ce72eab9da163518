from unittest.mock import ANY
from uuid import uuid4

import pytest

from core.files import PrivateFileStorage
from core.tests.concurrency import run_concurrently
from progress.models import Photo
from progress.services import delete_user_photo_files
from progress.tests.uploads import build_image, download_image, list_stored_files, upload_photo

PHOTO_ID = "7f1c2a34-0b5d-4e6f-8a9b-0c1d2e3f4a5b"
PHOTO_URL = f"/photos/{PHOTO_ID}"


@pytest.fixture
def photo(user_client):
    return upload_photo(user_client, id=PHOTO_ID).json()


def test_upload_returns_the_photo(user_client):
    response = upload_photo(user_client, id=PHOTO_ID, pose="side")

    assert response.status_code == 201
    assert response.json() == {
        "id": PHOTO_ID,
        "date": "2027-01-09",
        "pose": "side",
        "imageUrl": f"{PHOTO_URL}/image",
        "listImageUrl": f"{PHOTO_URL}/image?size=list",
        "width": 60,
        "height": 80,
        "createdAt": ANY,
    }


@pytest.mark.parametrize(
    ("field", "value"), [("id", "../other"), ("date", "9 June"), ("pose", "top"), ("image", "text")]
)
def test_invalid_field_is_refused(user_client, field, value):
    response = upload_photo(user_client, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


def test_photos_are_listed_latest_date_first(user_client):
    for date in ("2027-01-02", "2027-01-03", "2027-01-01"):
        upload_photo(user_client, date=date)

    dates = [photo["date"] for photo in user_client.get("/photos").json()]

    assert dates == ["2027-01-03", "2027-01-02", "2027-01-01"]


@pytest.mark.parametrize("photo_count", [1, 300])
def test_list_query_count_is_constant(user, user_client, photo_count, django_assert_num_queries):
    Photo.objects.bulk_create(
        Photo(user=user, record_id=uuid4(), date="2027-01-09", pose="front", width=1, height=1)
        for _ in range(photo_count)
    )

    with django_assert_num_queries(2):
        user_client.get("/photos")


@pytest.mark.parametrize(
    ("method", "url"),
    [("get", "/photos"), ("post", "/photos"), ("get", f"{PHOTO_URL}/image"), ("delete", PHOTO_URL)],
)
def test_anonymous_request_is_refused(photo, anonymous_client, method, url):
    assert getattr(anonymous_client, method)(url).status_code == 401


def test_other_user_lists_no_photo(photo, other_user_client):
    assert other_user_client.get("/photos").json() == []


@pytest.mark.parametrize("url_field", ["imageUrl", "listImageUrl"])
def test_other_user_cannot_read_the_image(photo, other_user_client, url_field):
    assert other_user_client.get(photo[url_field]).status_code == 404


def test_other_user_cannot_delete_the_photo(photo, user_client, other_user_client):
    assert other_user_client.delete(PHOTO_URL).status_code == 404
    assert download_image(user_client, photo["imageUrl"]).size == (60, 80)


def test_other_user_cannot_replace_the_photo(photo, user_client, other_user_client):
    upload_photo(other_user_client, build_image((10, 10)), id=PHOTO_ID)

    assert download_image(user_client, photo["imageUrl"]).size == (60, 80)


def test_image_is_not_cacheable(photo, user_client):
    response = user_client.get(photo["imageUrl"], HTTP_ACCEPT="image/*")

    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "private, no-store"


def test_files_are_outside_the_public_media_directory(photo, settings):
    files = list_stored_files(settings)

    assert [path.is_relative_to(settings.MEDIA_ROOT) for path in files] == [False, False]


def test_unknown_size_is_refused(photo, user_client):
    assert user_client.get(f"{PHOTO_URL}/image?size=huge").status_code == 400


def test_retry_returns_the_first_photo(photo, user_client):
    response = upload_photo(user_client, build_image((10, 10)), id=PHOTO_ID, pose="back")

    assert (response.status_code, response.json()) == (200, photo)
    assert user_client.get("/photos").json() == [photo]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_retries_store_one_photo(user, create_client, settings):
    clients = [create_client(user) for _ in range(6)]

    responses = run_concurrently(
        lambda index: upload_photo(clients[index], id=PHOTO_ID), thread_count=6
    )

    assert sorted(response.status_code for response in responses) == [200] * 5 + [201]
    assert len(list_stored_files(settings)) == 2


def test_retry_after_a_storage_failure_replaces_the_partial_upload(
    user_client, settings, monkeypatch
):
    save = PrivateFileStorage.save

    def fail_on_second_file(storage, name, content):
        if name.endswith("-list.jpg"):
            raise OSError("No space left on device")
        return save(storage, name, content)

    with monkeypatch.context() as patch:
        patch.setattr(PrivateFileStorage, "save", fail_on_second_file)
        with pytest.raises(OSError, match="No space"):
            upload_photo(user_client, id=PHOTO_ID)

    assert upload_photo(user_client, id=PHOTO_ID).status_code == 201
    assert len(list_stored_files(settings)) == 2


def test_deletion_removes_the_photo_and_its_files(photo, user_client, settings):
    assert user_client.delete(PHOTO_URL).status_code == 204
    assert user_client.get("/photos").json() == []
    assert list_stored_files(settings) == []


def test_late_retry_does_not_restore_a_deleted_photo(photo, user_client, settings):
    user_client.delete(PHOTO_URL)

    response = upload_photo(user_client, id=PHOTO_ID)

    assert (response.status_code, response.json()["code"]) == (410, "photo_deleted")
    assert list_stored_files(settings) == []


def test_upload_that_arrives_after_its_deletion_is_refused(user_client):
    user_client.delete(PHOTO_URL)

    assert upload_photo(user_client, id=PHOTO_ID).status_code == 410


def test_upload_and_deletion_each_publish_an_event(
    user, user_client, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        upload_photo(user_client, id=PHOTO_ID)
        user_client.delete(PHOTO_URL)

    assert published_events == [(f"user.{user.id}", {"type": "photosChanged"})] * 2


def test_deleting_a_users_files_is_repeatable_and_keeps_those_of_others(
    photo, user, other_user, other_user_client, settings
):
    upload_photo(other_user_client)

    delete_user_photo_files(user_id=user.id)
    delete_user_photo_files(user_id=user.id)

    assert [path.parent.name for path in list_stored_files(settings)] == [str(other_user.id)] * 2
