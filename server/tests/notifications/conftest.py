from datetime import datetime

import pytest
import time_machine

from vezne.scheduler import run_due_jobs


@pytest.fixture
def run_jobs_at(resources):
    """Returns a coroutine function that runs the jobs once at a wall-clock time in Istanbul."""

    async def run_jobs(local_time, local_date="2027-01-22"):
        with time_machine.travel(datetime.fromisoformat(f"{local_date}T{local_time}+03:00")):
            await run_due_jobs(resources)

    return run_jobs
