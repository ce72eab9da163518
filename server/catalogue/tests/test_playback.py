from datetime import timedelta

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.tests.factories import UserFactory
from billing.models import Entitlement
from catalogue.tests.factories import SessionFactory
from core.files import get_private_storage

pytestmark = pytest.mark.django_db


@pytest.fixture
def entitled_client(create_client):
    return create_client(UserFactory(is_entitled=True))


@pytest.fixture
def video_url(entitled_client):
    storage = get_private_storage()
    storage.save("videos/sample/master.m3u8", ContentFile(b"#EXTM3U"))
    storage.save("videos/sample/first.ts", ContentFile(b"segment"))
    storage.save("videos/other/master.m3u8", ContentFile(b"#EXTM3U other"))
    return entitled_client.get(f"/sessions/{SessionFactory().id}/playback").json()["videoUrl"]


def test_playback_needs_sign_in(anonymous_client):
    assert anonymous_client.get(f"/sessions/{SessionFactory().id}/playback").status_code == 401


def test_playback_is_refused_after_the_trial(user, user_client):
    Entitlement.objects.create(user=user, trial_ends_at=timezone.now() - timedelta(seconds=1))

    response = user_client.get(f"/sessions/{SessionFactory().id}/playback")

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_required")


@pytest.mark.parametrize("status", ["draft", "withdrawn"])
def test_unpublished_session_has_no_playback(entitled_client, status):
    session = SessionFactory(status=status)

    assert entitled_client.get(f"/sessions/{session.id}/playback").status_code == 404


def test_playback_takes_three_queries(entitled_client, django_assert_num_queries):
    session = SessionFactory()

    with django_assert_num_queries(3):
        entitled_client.get(f"/sessions/{session.id}/playback")


def test_television_fetches_the_playlist_without_credentials(anonymous_client, video_url):
    response = anonymous_client.get(video_url)

    assert response.getvalue() == b"#EXTM3U"
    assert response["Content-Type"] == "application/vnd.apple.mpegurl"
    assert response["Access-Control-Allow-Origin"] == "*"


def test_preflight_allows_range_requests(anonymous_client, video_url):
    assert "Range" in anonymous_client.options(video_url)["Access-Control-Allow-Headers"]


def test_segment_inherits_the_token_and_takes_no_query(
    anonymous_client, video_url, django_assert_num_queries
):
    with django_assert_num_queries(0):
        response = anonymous_client.get(video_url.replace("master.m3u8", "first.ts"))

    assert (response.getvalue(), response["Content-Type"]) == (b"segment", "video/mp2t")


@pytest.mark.parametrize(("hour_count", "status_code"), [(11, 200), (13, 403)])
def test_token_lasts_twelve_hours(anonymous_client, video_url, hour_count, status_code):
    with time_machine.travel(timezone.now() + timedelta(hours=hour_count)):
        assert anonymous_client.get(video_url).status_code == status_code


def test_token_does_not_open_another_directory(anonymous_client, video_url):
    assert anonymous_client.get(video_url.replace("/sample.", "/other.")).status_code == 403


@pytest.mark.parametrize("file_name", ["../other/master.m3u8", "..%2Fother%2Fmaster.m3u8", "no.ts"])
def test_only_files_of_the_directory_are_served(anonymous_client, video_url, file_name):
    assert anonymous_client.get(video_url.replace("master.m3u8", file_name)).status_code == 404
