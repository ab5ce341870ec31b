def build_rule(field, op, value=None, **extras):
    return {"field": field, "op": op, "value": value, **extras}


def post_segment(client, *rules, **overrides):
    body = {"name": "Warm leads", "match": "all", "rules": rules} | overrides
    return client.post("/segments", json=body)


def list_first_names(client, **parameters):
    page = client.get("/contacts", params=parameters).raise_for_status().json()
    return [contact["firstName"] for contact in page["items"]]


def list_matching_names(client, *rules, match="all"):
    """Return the sorted first names of the contacts that match unsaved rules."""
    body = {"rules": {"match": match, "rules": rules}}
    page = client.post("/contacts/search", json=body).raise_for_status().json()
    return sorted(contact["firstName"] for contact in page["items"])
