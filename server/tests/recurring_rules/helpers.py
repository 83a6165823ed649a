from uuid import uuid4

from tests.factories import create_record

SCHEDULE = {"frequency": "monthly", "day_of_period": 12, "start_date": "2027-02-01"}


def build_rule(**overrides):
    fields = {"label": "Rent", "type": "expense", "amount": "24000.00", "currency": "TRY"}
    return {"id": str(uuid4()), **fields, **SCHEDULE, **overrides}


async def create_rule(client, **overrides):
    return await create_record(client, "/recurring-rules", build_rule(**overrides))


async def update_rule(client, rule, **changes):
    response = await client.patch(f"/recurring-rules/{rule['id']}", json=changes)
    return response.raise_for_status().json()


async def list_transaction_dates(client):
    """Return the dates oldest first. Noon in Istanbul has the same date in UTC."""
    transactions = await client.list_items("/transactions")
    return sorted(transaction["occurred_at"][:10] for transaction in transactions)
