import pytest

from larkline.core.video_players import find_player_url


@pytest.mark.parametrize(
    "video_url",
    [
        "https://www.youtube.com/watch?list=PL1&v=aB3_dE5-gH7",
        "m.youtube.com/watch?v=aB3_dE5-gH7",
        "https://youtu.be/aB3_dE5-gH7?si=tracking",
        "https://youtube.com/shorts/aB3_dE5-gH7",
        "https://www.youtube.com/embed/aB3_dE5-gH7",
    ],
)
def test_youtube_link_gets_the_privacy_mode_player(video_url):
    expected = "https://www.youtube-nocookie.com/embed/aB3_dE5-gH7?playsinline=1&rel=0"

    assert find_player_url(video_url) == expected


def test_vimeo_link_gets_the_privacy_mode_player():
    assert find_player_url("vimeo.com/123456") == "https://player.vimeo.com/video/123456?dnt=1"


@pytest.mark.parametrize(
    "video_url",
    ["https://vimeo.com/123456/9f8e7d", "https://player.vimeo.com/video/123456?h=9f8e7d"],
)
def test_unlisted_vimeo_link_keeps_its_hash(video_url):
    assert find_player_url(video_url) == "https://player.vimeo.com/video/123456?dnt=1&h=9f8e7d"


@pytest.mark.parametrize(
    "video_url",
    [
        "",
        "https://www.youtube.com/@northlight",
        "https://www.youtube.com/watch?v=../redirect",
        "https://youtube.com.example.com/watch?v=aB3_dE5-gH7",
        "https://vimeo.com/northlight",
    ],
)
def test_other_link_has_no_player(video_url):
    assert find_player_url(video_url) is None
