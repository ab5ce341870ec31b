from collections import Counter
from importlib.resources import files

import pytest

from larkline.funnels.blocks import ConversionBlock
from larkline.funnels.templates import LIBRARY_DIRECTORY, TemplateCategory, load_templates
from larkline.funnels.themes import THEMES

TEMPLATES = list(load_templates().values())
TEMPLATE_COUNT_PER_CATEGORY = 7
PUBLISHABLE_CATEGORIES = {
    TemplateCategory.FREE_GUIDE,
    TemplateCategory.WAITLIST,
    TemplateCategory.THANK_YOU,
}


def list_props(template, block_type):
    return [block.props for block in template.blocks if block.type == block_type]


def list_library_props(block_type):
    return [props for template in TEMPLATES for props in list_props(template, block_type)]


def list_static_urls(directory_name):
    directory = files("larkline") / "static" / directory_name
    return {f"/static/{directory_name}/{path.name}" for path in directory.iterdir()}


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def get_block_sequence(template):
    return tuple(
        (block.type, *block.props.model_dump(include={"layout", "shape"}).values())
        for block in template.blocks
    )


def test_every_file_loads_as_a_valid_template():
    file_ids = [path.stem for path in LIBRARY_DIRECTORY.glob("*/*")]

    assert sorted(file_ids) == sorted(load_templates())


def test_each_category_has_seven_templates():
    counts = Counter(template.category for template in TEMPLATES)

    assert counts == dict.fromkeys(TemplateCategory, TEMPLATE_COUNT_PER_CATEGORY)


def test_block_sequences_are_distinct():
    assert find_duplicates(get_block_sequence(template) for template in TEMPLATES) == []


def test_names_are_distinct():
    assert find_duplicates(template.name for template in TEMPLATES) == []


@pytest.mark.parametrize("block_type", ["heading", "text"])
def test_copy_is_not_repeated(block_type):
    assert find_duplicates(props.text for props in list_library_props(block_type)) == []


def test_every_theme_is_used():
    assert {template.theme_id for template in TEMPLATES} == set(THEMES)


def test_artwork_files_match_the_referenced_urls():
    image_urls = {props.url for props in list_library_props("image")}
    poster_urls = {props.poster_url for props in list_library_props("video")}

    assert image_urls | poster_urls == list_static_urls("artwork")


def test_thumbnail_files_match_the_templates():
    assert {template.thumbnail_url for template in TEMPLATES} == list_static_urls("thumbnails")


def test_every_testimonial_is_marked_as_a_sample():
    assert {props.is_sample for props in list_library_props("testimonial")} == {True}


def test_every_scroll_button_has_a_target_block():
    ids_without_target = [
        template.id
        for template in TEMPLATES
        if any(props.action == "scroll" for props in list_props(template, "button"))
        and not any(isinstance(block, ConversionBlock) for block in template.blocks)
    ]

    assert ids_without_target == []


@pytest.mark.parametrize(
    "template_id",
    [template.id for template in TEMPLATES if template.category in PUBLISHABLE_CATEGORIES],
)
def test_template_publishes_without_edits(client, template_id):
    funnel = client.post("/funnels", json={"templateId": template_id}).json()

    response = client.post(f"/funnels/{funnel['id']}/publish")

    assert response.json()["status"] == "published"
