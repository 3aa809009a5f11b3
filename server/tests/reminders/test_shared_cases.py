"""The app's tests read the same file, so that its preview is the text that the server sends."""

import json
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from dev.settings import SERVER_DIRECTORY
from pritchel.reminders.eligibility import is_textable_number
from pritchel.reminders.template import TWELVE_HOUR_REGIONS, render_reminder

CASES = json.loads((SERVER_DIRECTORY.parent / "test/fixtures/reminder-cases.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES["templates"], ids=lambda case: case["name"])
def test_renders_template(case):
    text = render_reminder(
        case["template"],
        client_name=case["clientName"],
        horse_names=case["horseNames"],
        local_start=datetime.fromisoformat(case["start"]).astimezone(ZoneInfo(case["timeZone"])),
        region_code=case["regionCode"],
    )

    assert text == case["expected"]


def test_uses_the_twelve_hour_clock_in_the_listed_regions():
    assert sorted(TWELVE_HOUR_REGIONS) == CASES["twelveHourRegions"].split()


@pytest.mark.parametrize("case", CASES["phones"], ids=lambda case: case["phone"])
def test_accepts_only_possible_numbers(case):
    assert is_textable_number(case["phone"]) is case["isPossible"]
