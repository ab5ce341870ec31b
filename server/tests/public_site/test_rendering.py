import pytest

from tests.clock import NOW
from tests.factories.booking_types import create_booking_type
from tests.factories.funnels import (
    build_block,
    build_checkout_block,
    build_content,
    create_published_funnel,
)


@pytest.fixture
def fetch_page(anonymous_client, session, workspace):
    def publish_and_fetch(*contents, **overrides):
        create_published_funnel(session, workspace, *contents, **overrides)
        return anonymous_client.get("/p/guide?utm_source=podcast").raise_for_status()

    return publish_and_fetch


def test_user_text_is_escaped(fetch_page):
    text = '"><script>alert(1)</script>'
    content = build_content(
        build_block("heading", text=f"*{text}*", eyebrow=text),
        build_block("text", text=text),
        build_block("image", url="/static/a.svg", alt=text),
        build_block("video", caption=text),
        build_block("features", items=[{"title": text, "text": text}]),
        build_block("testimonial", quote=text, name=text),
        build_block("faq", items=[{"question": text, "answer": text}]),
        build_checkout_block(description=text),
        title=text,
        description=text,
    )

    assert "<script" not in fetch_page(content, has_navigation=True, footer_text=text).text


def test_script_urls_are_dropped(fetch_page):
    url = "javascript:alert(1)"
    content = build_content(
        build_block("button", action="url", url=url),
        build_block("video", url=url, posterUrl=url),
        build_block("image", url=url),
        shareImageUrl=url,
    )

    assert "javascript:" not in fetch_page(content).text


@pytest.mark.parametrize(("text", "expected_length"), [("A *calmer* day-by-day", 6), ("", 1)])
def test_heading_gives_css_its_longest_word_length(fetch_page, text, expected_length):
    html = fetch_page(build_content(build_block("heading", text=text))).text

    assert f'style="--max-word-length: {expected_length}"' in html


def test_page_has_a_content_security_policy(fetch_page):
    assert "default-src 'self'" in fetch_page().headers["Content-Security-Policy"]


def test_open_graph_image_is_an_absolute_url(fetch_page):
    html = fetch_page(build_content(shareImageUrl="/media/cover")).text

    assert '<meta property="og:image" content="http://testserver/media/cover">' in html


def test_link_to_the_next_step_keeps_utm_values(fetch_page):
    html = fetch_page(build_content(build_block("button")), build_content(slug="next")).text

    assert 'href="/p/guide/next?utm_source=podcast"' in html


@pytest.mark.parametrize("is_in_navigation", [True, False])
def test_navigation_lists_only_chosen_steps(fetch_page, is_in_navigation):
    about = build_content(slug="about", navigationLabel="About", isInNavigation=is_in_navigation)

    html = fetch_page(build_content(), about, has_navigation=True).text

    assert (">About</a>" in html) == is_in_navigation


def test_booking_block_links_to_the_booking_page(fetch_page, session, workspace):
    booking_type = create_booking_type(session, workspace)

    html = fetch_page(build_content(build_block("booking", bookingTypeId=booking_type.id))).text

    assert f'href="http://testserver/book/{booking_type.id}?ref=' in html


def test_ended_countdown_shows_its_expired_text(fetch_page):
    block = build_block("countdown", endsAt=NOW, expiredText="Doors are closed")

    assert 'panel-title">Doors are closed' in fetch_page(build_content(block)).text


@pytest.mark.parametrize(
    ("url", "is_inline"), [("/media/intro", True), ("https://example.com/watch?v=1", False)]
)
def test_only_a_video_file_gets_a_video_element(fetch_page, url, is_inline):
    assert ("<video" in fetch_page(build_content(build_block("video", url=url))).text) == is_inline


def test_vimeo_link_plays_on_the_page(fetch_page):
    html = fetch_page(build_content(build_block("video", url="vimeo.com/123456"))).text

    assert '<iframe class="video" src="https://player.vimeo.com/video/123456?dnt=1"' in html


def test_page_allows_frames_from_its_player(fetch_page):
    headers = fetch_page(build_content(build_block("video", url="vimeo.com/123456"))).headers

    assert headers["Content-Security-Policy"].endswith("; frame-src https://player.vimeo.com")


def test_page_without_a_player_allows_no_external_frame(fetch_page):
    assert "frame-src" not in fetch_page().headers["Content-Security-Policy"]
