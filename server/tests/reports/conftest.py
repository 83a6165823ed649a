from datetime import datetime

import pytest


@pytest.fixture(autouse=True)
def start_on_january_1(time_machine):
    """Every test starts on Friday, 1 January 2027, at 14:30 in Istanbul."""
    time_machine.move_to(datetime.fromisoformat("2027-01-01T14:30+03:00"))
