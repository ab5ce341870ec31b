import itertools
from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from larkline.models.contacts import Contact, Stage
from larkline.segments.compiler import compile_rules
from larkline.segments.rules import POSITIVE_OPERATORS_BY_NEGATION, RuleField, RuleOperator, RuleSet
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.segments import build_rule
from tests.factories.workspaces import create_workspace

NEGATIONS = {positive: negation for negation, positive in POSITIVE_OPERATORS_BY_NEGATION.items()}
DATE_FIELDS = ["createdAt", "lastActivityAt", "followUpOn"]

# The examples only read, so they can share the fixtures' rows.
share_fixtures = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


def build_rule_strategy(fields, operators, values):
    return st.builds(build_rule, st.sampled_from(fields), st.sampled_from(operators), values)


POSITIVE_RULES = st.one_of(
    build_rule_strategy(["tag"], ["is"], st.sampled_from(["vip", "unknown", ["vip", "coach"]])),
    build_rule_strategy(
        ["stage"], ["is"], st.lists(st.sampled_from(Stage), min_size=1, max_size=3)
    ),
    build_rule_strategy(
        ["lastName", "phone", "source"],
        ["is", "contains", "is_set"],
        st.sampled_from(["Lee", "e", "555", "_"]),
    ),
    build_rule_strategy(
        DATE_FIELDS,
        ["is", "before", "after", "is_set"],
        st.dates(NOW.date() - timedelta(days=12), NOW.date()).map(str),
    ),
    build_rule_strategy(["search"], ["contains"], st.sampled_from(["ann lee", "re", "555-01"])),
    build_rule_strategy(DATE_FIELDS, ["in_last_days"], st.integers(1, 12)),
    build_rule_strategy(["followUpDue", "emailOptOut", "hasBooked", "hasPaid"], ["is"], st.none()),
)
ARBITRARY_VALUES = st.one_of(
    st.none(), st.text(), st.integers(), st.dates().map(str), st.lists(st.text(), max_size=2)
)


@pytest.fixture
def contact_ids(session, workspace):
    create_contact(session, create_workspace(session), tags=["vip"])
    create_contact(session, workspace, deleted_at=NOW)
    variants = itertools.product([None, "Lee", "Reyes"], [[], ["vip"], ["coach"], ["vip", "coach"]])
    return {
        create_contact(
            session,
            workspace,
            last_name=last_name,
            tags=tags,
            stage=list(Stage)[index % len(Stage)],
            phone="+12025550143" if index % 2 else None,
            follow_up_on=NOW.date() - timedelta(days=index - 2) if index % 3 else None,
            created_at=NOW - timedelta(days=index),
        ).id
        for index, (last_name, tags) in enumerate(variants)
    }


@pytest.fixture
def select_ids(session, workspace, contact_ids):
    def select_matching_ids(rules, match="all"):
        condition = compile_rules(session, workspace, RuleSet(match=match, rules=rules), NOW)
        return set(session.scalars(select(Contact.id).where(condition)))

    return select_matching_ids


@share_fixtures
@given(rule=POSITIVE_RULES)
def test_negation_selects_the_complement(select_ids, contact_ids, rule):
    negated_rule = rule | {"op": NEGATIONS[rule["op"]]}

    assert select_ids([negated_rule]) == contact_ids - select_ids([rule])


@share_fixtures
@given(rules=st.lists(POSITIVE_RULES, min_size=2, max_size=3))
def test_match_all_selects_the_intersection(select_ids, rules):
    assert select_ids(rules, "all") == set.intersection(*(select_ids([rule]) for rule in rules))


@share_fixtures
@given(rules=st.lists(POSITIVE_RULES, min_size=2, max_size=3))
def test_match_any_selects_the_union(select_ids, rules):
    assert select_ids(rules, "any") == set.union(*(select_ids([rule]) for rule in rules))


@share_fixtures
@given(rule=build_rule_strategy(RuleField, RuleOperator, ARBITRARY_VALUES))
def test_arbitrary_rule_is_counted_or_refused(client, rule):
    assert client.post("/segments/count", json={"rules": [rule]}).status_code in {200, 422}
