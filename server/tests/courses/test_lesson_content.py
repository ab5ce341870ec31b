import re

import pytest

from tests.factories.courses import (
    MP4_CONTENT,
    PDF_CONTENT,
    create_lesson,
    create_media,
    revoke_enrollment,
)

RANGE_HEADER = {"Range": "bytes=1000-4999"}


@pytest.fixture
def lesson(session, workspace, course):
    video = create_media(session, workspace, MP4_CONTENT)
    file = create_media(session, workspace, PDF_CONTENT)
    return create_lesson(session, course, body="<p>Members only</p>", video=video, file=file)


@pytest.fixture
def signed_urls(member_client, lesson):
    view = member_client.get(f"/portal/lessons/{lesson.id}").json()
    video_url = find_video_url(member_client.get(view["contentUrl"]).text)
    return {"page": view["contentUrl"], "video": video_url, "file": view["fileUrl"]}


@pytest.fixture
def web_urls(member_client, workspace, lesson):
    page_url = f"/learn/{workspace.id}/lessons/{lesson.id}"
    html = member_client.get(page_url).text
    file_url = re.search(r'href="([^"]+)" download', html)[1]
    return {"page": page_url, "video": find_video_url(html), "file": file_url}


def find_video_url(html):
    return re.search(r'<video[^>]* src="([^"#]+)', html)[1].replace("&amp;", "&")


def test_signed_url_serves_the_lesson_text(anonymous_client, signed_urls):
    assert "<p>Members only</p>" in anonymous_client.get(signed_urls["page"]).text


@pytest.mark.parametrize("part", ["page", "video", "file"])
def test_revocation_closes_issued_urls(client, anonymous_client, enrollment, signed_urls, part):
    revoke_enrollment(client, enrollment)

    assert anonymous_client.get(signed_urls[part]).status_code == 403


def test_signed_url_serves_the_file(anonymous_client, signed_urls):
    assert anonymous_client.get(signed_urls["file"]).content == PDF_CONTENT


def test_signed_url_expires(anonymous_client, clock, signed_urls):
    clock.advance_time(hours=2)

    assert anonymous_client.get(signed_urls["file"]).status_code == 404


def test_signed_url_needs_its_contact_id(anonymous_client, signed_urls):
    url_without_contact = signed_urls["file"].split("&contactId")[0]

    assert anonymous_client.get(url_without_contact).status_code == 404


def test_lesson_reports_when_its_urls_expire(member_client, lesson):
    view = member_client.get(f"/portal/lessons/{lesson.id}").json()

    assert view["urlsExpireAt"] == "2027-01-11T16:00:00Z"


@pytest.mark.parametrize(
    ("part", "expected_content"),
    [("video", MP4_CONTENT), ("file", PDF_CONTENT)],
    ids=["video", "file"],
)
def test_web_url_works_a_day_after_the_page_loaded(
    member_client, clock, web_urls, part, expected_content
):
    clock.advance_time(days=1)

    assert member_client.get(web_urls[part]).content == expected_content


@pytest.mark.parametrize("part", ["video", "file"])
def test_web_url_needs_a_session(anonymous_client, web_urls, part):
    assert anonymous_client.get(web_urls[part]).url.path.endswith("/sign-in")


@pytest.mark.parametrize("part", ["video", "file"])
def test_revocation_closes_web_urls(client, member_client, enrollment, web_urls, part):
    revoke_enrollment(client, enrollment)

    assert member_client.get(web_urls[part]).url.path.endswith("/access-ended")


def test_video_supports_range_requests(anonymous_client, signed_urls):
    response = anonymous_client.get(signed_urls["video"], headers=RANGE_HEADER)

    assert (response.status_code, response.content) == (206, MP4_CONTENT[1000:5000])


def test_video_range_is_not_compressed(anonymous_client, signed_urls):
    response = anonymous_client.get(signed_urls["video"], headers=RANGE_HEADER)

    assert "Content-Encoding" not in response.headers


def test_app_and_web_lesson_html_differ_only_in_the_video_url(member_client, signed_urls, web_urls):
    def fetch_article(url):
        article = re.search(r"<article.*</article>", member_client.get(url).text, re.DOTALL)[0]
        return re.sub(r'src="[^"]+"', "", article)

    assert fetch_article(signed_urls["page"]) == fetch_article(web_urls["page"])
