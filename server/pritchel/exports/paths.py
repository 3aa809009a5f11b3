"""Turns users' names into archive paths that are safe to unpack on any system."""

import re
import unicodedata

MAX_SEGMENT_LENGTH = 50

_UNSAFE_CHARACTERS = re.compile(r'[<>:"/\\|?*\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]')
_WINDOWS_DEVICE_NAME = re.compile(r"(?:con|prn|aux|nul|com\d|lpt\d) *(?:\.|$)", re.IGNORECASE)


def sanitize_segment(name: str) -> str:
    # NFKC turns the full-width slashes and dots, which some unpackers map to ASCII, into the characters removed here.
    words = _UNSAFE_CHARACTERS.sub(" ", unicodedata.normalize("NFKC", name)).split()
    segment = " ".join(words).lstrip(". ")[:MAX_SEGMENT_LENGTH].rstrip(". ") or "Unnamed"
    return f"_{segment}" if _WINDOWS_DEVICE_NAME.match(segment) else segment


class PathAllocator:
    """Returns each path once, ignoring case, as the file systems of Windows and macOS do."""

    def __init__(self) -> None:
        self._use_counts: dict[str, int] = {}

    def allocate_path(self, directory: str, name: str) -> str:
        base_path = path = f"{directory}/{sanitize_segment(name)}"
        while path.casefold() in self._use_counts:
            self._use_counts[base_path.casefold()] += 1
            path = f"{base_path} ({self._use_counts[base_path.casefold()]})"
        self._use_counts[path.casefold()] = 1
        return path
