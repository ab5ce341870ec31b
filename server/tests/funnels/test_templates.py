from larkline.funnels.templates import load_templates
from tests.factories.booking_types import create_booking_type


def create_blocks_by_type(client, template_id):
    [step] = client.post("/funnels", json={"templateId": template_id}).json()["steps"]
    blocks = client.get(f"/pages/{step['id']}").json()["content"]["blocks"]
    return {block["type"]: block for block in blocks}


def test_list_pages_through_every_template(client):
    page = client.get("/templates").json()
    items = page["items"]
    while page["nextCursor"]:
        page = client.get("/templates", params={"cursor": page["nextCursor"]}).json()
        items += page["items"]

    assert [item["id"] for item in items] == list(load_templates())


def test_list_is_filtered_by_category(client):
    items = client.get("/templates?category=webinar").json()["items"]

    assert {item["category"] for item in items} == {"webinar"}


def test_every_template_renders(anonymous_client):
    responses = [anonymous_client.get(f"/templates/{key}/preview") for key in load_templates()]

    assert {response.status_code for response in responses} == {200}


def test_unknown_template_is_not_found(client):
    assert client.post("/funnels", json={"templateId": "unknown"}).status_code == 404


def test_template_creates_the_form_that_its_block_uses(client):
    block = create_blocks_by_type(client, "pricing-guide")["form"]

    assert [form["id"] for form in client.get("/forms").json()["items"]] == [
        block["props"]["formId"]
    ]


def test_booking_block_uses_the_cheapest_booking_type(client, session, workspace):
    create_booking_type(session, workspace, price_minor=15000)
    free_type = create_booking_type(session, workspace)

    block = create_blocks_by_type(client, "brand-studio")["booking"]

    assert block["props"]["bookingTypeId"] == str(free_type.id)


def test_countdown_ends_in_a_week(client):
    block = create_blocks_by_type(client, "masterclass")["countdown"]

    assert block["props"]["endsAt"] == "2027-01-18T14:00:00Z"


def test_testimonial_is_marked_as_a_sample(client):
    assert create_blocks_by_type(client, "brand-studio")["testimonial"]["props"]["isSample"] is True
