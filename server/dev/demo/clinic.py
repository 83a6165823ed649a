"""The demo clinic, its team and its logins."""

from datetime import timedelta
from uuid import UUID

from dev.demo.history import HISTORY_DAYS, HistoryBuilder
from dev.demo.notifications import insert_demo_notifications
from dev.demo.photos import insert_demo_photos
from vezne.base_model import get_current_time
from vezne.clinics.models import Clinic, ClinicStatus
from vezne.database import Database
from vezne.members.models import Locale, Member, MemberRole
from vezne.members.service import insert_member
from vezne.money import Currency
from vezne.photos.storage import PhotoStorage
from vezne.settings import Settings

DEMO_CLINIC_ID = UUID("de300000-0000-4000-8000-000000000001")
DEMO_MEMBERS = (
    ("Selin Aydın", "selin@marmara.example", MemberRole.ADMIN),
    ("Elif Demir", "elif@marmara.example", MemberRole.ASSISTANT),
    ("Can Yılmaz", "can@marmara.example", MemberRole.ASSISTANT),
)


async def seed_demo_clinic(settings: Settings) -> None:
    """Create the demo clinic unless it exists."""
    database = Database(settings.database_url)
    async with database.begin_for_clinic(DEMO_CLINIC_ID) as db_session:
        if await db_session.get(Clinic, DEMO_CLINIC_ID) is None:
            created_at = get_current_time() - timedelta(days=HISTORY_DAYS)
            clinic = Clinic(
                id=DEMO_CLINIC_ID,
                name="Marmara Clinic",
                default_currency=Currency.TRY,
                stored_status=ClinicStatus.ACTIVE,
                trial_ends_at=created_at,
                created_at=created_at,
            )
            members = []
            for name, email, role in DEMO_MEMBERS:
                member = Member(
                    clinic=clinic,
                    name=name,
                    email=email,
                    role=role,
                    locale=Locale.EN,
                    has_signed_in=True,
                )
                await insert_member(db_session, member)
                members.append(member)
            await HistoryBuilder(clinic, members).insert_history(db_session)
            await insert_demo_photos(db_session, PhotoStorage(settings.photo_directory), clinic)
            await insert_demo_notifications(db_session, clinic, members)
    await database.close()
