import pytest

from tests.factories.courses import create_lesson


@pytest.fixture
def fetch_lesson_page(member_client, session, course):
    def create_and_fetch(video_url):
        lesson = create_lesson(session, course, video_url=video_url)
        view = member_client.get(f"/portal/lessons/{lesson.id}").json()
        return member_client.get(view["contentUrl"]).raise_for_status()

    return create_and_fetch


def test_vimeo_link_plays_in_the_lesson(fetch_lesson_page):
    html = fetch_lesson_page("https://vimeo.com/123456").text

    assert '<iframe class="lesson-video" src="https://player.vimeo.com/video/123456?dnt=1"' in html


def test_lesson_allows_frames_from_its_player(fetch_lesson_page):
    headers = fetch_lesson_page("https://vimeo.com/123456").headers

    assert headers["Content-Security-Policy"].endswith("; frame-src https://player.vimeo.com")


def test_lesson_without_a_player_allows_no_external_frame(fetch_lesson_page):
    headers = fetch_lesson_page("https://example.com/watch").headers

    assert "frame-src" not in headers["Content-Security-Policy"]
