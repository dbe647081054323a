from hypothesis import given, settings, strategies

from sync.merge import Envelope, is_deleted, merge_envelopes
from sync.validation import parse_record
from testing.factories import build_clock, build_record

clocks = strategies.integers(0, 5).map(build_clock)
seeded_settings = settings(derandomize=True, database=None, deadline=None)


def build_envelope(field_clocks: dict[str, str], deleted_at: str | None) -> Envelope:
    """Uses each clock as its field's value, since one clock identifies one write."""
    record = build_record(fields=field_clocks, fieldUpdatedAt=field_clocks, deletedAt=deleted_at)
    return parse_record(record, server_time=0)


envelopes = strategies.builds(
    build_envelope,
    strategies.dictionaries(strategies.sampled_from("abc"), clocks),
    strategies.none() | clocks,
)


@seeded_settings
@given(envelopes, envelopes)
def test_merge_is_commutative(first: Envelope, second: Envelope) -> None:
    assert merge_envelopes(first, second) == merge_envelopes(second, first)


@seeded_settings
@given(envelopes, envelopes, envelopes)
def test_merge_is_associative(first: Envelope, second: Envelope, third: Envelope) -> None:
    assert merge_envelopes(merge_envelopes(first, second), third) == merge_envelopes(
        first, merge_envelopes(second, third)
    )


@seeded_settings
@given(envelopes)
def test_merge_is_idempotent(envelope: Envelope) -> None:
    assert merge_envelopes(envelope, envelope) == envelope


def test_a_deletion_must_be_newer_than_every_field() -> None:
    field_clocks = {"a": build_clock(1), "b": build_clock(3)}

    outcomes = [is_deleted(build_envelope(field_clocks, build_clock(time))) for time in (2, 3, 4)]

    assert outcomes == [False, False, True]
