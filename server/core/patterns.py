"""The syntax of the protocol's identifiers, as unanchored regular expressions."""

KEY_PATTERN = r"[A-Za-z0-9_-]{32,128}"
DEVICE_ID_PATTERN = r"[A-Za-z0-9-]{1,36}"
CLOCK_PATTERN = rf"[0-9]{{13}}-[0-9]{{5}}-{DEVICE_ID_PATTERN}"
COLLECTION_PATTERN = r"[A-Za-z][A-Za-z0-9_]{0,63}"
RECORD_ID_PATTERN = r"[A-Za-z0-9:_-]{1,128}"
CHECKPOINT_PATTERN = r"0|[1-9][0-9]{0,17}\.[0-9a-f]{16}"
MEDIA_ID_PATTERN = r"[A-Za-z0-9_-]{1,128}\.(?:jpg|png|pdf)"
