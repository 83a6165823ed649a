from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.clinics.models import Clinic, ClinicStatus
from vezne.recurring_rules.generation import generate_rule_transactions
from vezne.recurring_rules.models import RecurringRule

SELECT_ACTIVE_RULES = select(RecurringRule).where(RecurringRule.active)


async def generate_due_transactions(db_session: AsyncSession, clinic: Clinic) -> None:
    """Generate all that is due or was missed. If nothing is, this runs one statement."""
    if clinic.status is ClinicStatus.READ_ONLY:
        return
    for rule in await db_session.scalars(SELECT_ACTIVE_RULES):
        await generate_rule_transactions(db_session, clinic, rule)
