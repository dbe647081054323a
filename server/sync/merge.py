"""The merge rule, shared by records and timers. Field values are never interpreted."""

from typing import Any, NotRequired, TypedDict

Clock = str


class Envelope(TypedDict):
    """A record, or a timer, which has neither collection nor deletedAt."""

    collection: NotRequired[str]
    id: str
    fields: dict[str, Any]
    updatedAt: Clock
    fieldUpdatedAt: dict[str, Clock]
    deletedAt: NotRequired[Clock | None]


def get_field_clocks(envelope: Envelope) -> dict[str, Clock]:
    return dict.fromkeys(envelope["fields"], envelope["updatedAt"]) | envelope["fieldUpdatedAt"]


def set_field_clocks(envelope: Envelope, clocks: dict[str, Clock]) -> None:
    """Stores clocks in canonical form: the oldest as updatedAt, and only newer ones by name."""
    oldest_clock = min(clocks.values(), default=envelope["updatedAt"])
    envelope["updatedAt"] = oldest_clock
    envelope["fieldUpdatedAt"] = {
        name: clock for name, clock in clocks.items() if clock != oldest_clock
    }


def have_same_clocks(first: Envelope, second: Envelope) -> bool:
    """Compares two canonical envelopes. A clock identifies one write, and so its value."""
    return (
        first["updatedAt"] == second["updatedAt"]
        and first["fieldUpdatedAt"] == second["fieldUpdatedAt"]
        and first["fields"].keys() == second["fields"].keys()
        and first.get("deletedAt") == second.get("deletedAt")
    )


def is_deleted(envelope: Envelope) -> bool:
    deleted_at = envelope.get("deletedAt")
    return deleted_at is not None and all(
        deleted_at > clock for clock in get_field_clocks(envelope).values()
    )


def merge_envelopes(stored: Envelope, incoming: Envelope) -> Envelope:
    merged = stored.copy()
    merged["fields"] = dict(stored["fields"])
    clocks = get_field_clocks(stored)
    for name, clock in get_field_clocks(incoming).items():
        if clock > clocks.get(name, ""):
            merged["fields"][name] = incoming["fields"][name]
            clocks[name] = clock
    # This value remains only if there is no field.
    merged["updatedAt"] = max(stored["updatedAt"], incoming["updatedAt"])
    set_field_clocks(merged, clocks)
    if (incoming.get("deletedAt") or "") > (stored.get("deletedAt") or ""):
        merged["deletedAt"] = incoming["deletedAt"]
    return merged
