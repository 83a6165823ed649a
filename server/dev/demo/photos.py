"""Adds a gallery to the patient of today's surgery, and receipts to the latest payments."""

from datetime import datetime, timedelta

from PIL import Image
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.drawings import draw_portrait, draw_receipt
from vezne.appointments.models import Appointment, AppointmentKind
from vezne.base_model import get_current_time
from vezne.clinics.models import Clinic
from vezne.photos.images import encode_photo
from vezne.photos.models import Photo, PhotoOwnerType
from vezne.photos.storage import PhotoStorage
from vezne.transactions.models import Transaction

RECEIPT_COUNT = 4
# Each visit: days ago, views, hair loss, shirt color and wall color.
VISITS = (
    (182, (1, -1, 0), 1.0, "#51637F", "#B4C4DA"),
    (91, (1, 0), 0.5, "#A5694F", "#DCCBBB"),
    (1, (-1, 0), 0.0, "#3F7D72", "#B2CFC7"),
)


def write_files(storage: PhotoStorage, photo: Photo, image: Image.Image) -> Photo:
    encoded_photo = encode_photo(image)
    photo.storage_key = storage.write_photo(photo.clinic_id, encoded_photo)
    photo.width, photo.height = image.size
    return photo


def build_gallery(
    storage: PhotoStorage, surgery: Appointment, today_start: datetime
) -> list[Photo]:
    photos = []
    for days_ago, turns, hair_loss, shirt_color, wall_color in VISITS:
        for index, turn in enumerate(turns):
            photo = Photo(
                clinic_id=surgery.clinic_id,
                owner_type=PhotoOwnerType.PATIENT,
                owner_id=surgery.patient_id,
                taken_at=today_start + timedelta(days=-days_ago, hours=11, minutes=20 + index),
                uploaded_by=surgery.created_by,
            )
            image = draw_portrait(turn, hair_loss, shirt_color, wall_color)
            photos.append(write_files(storage, photo, image))
    return photos


def build_receipt(storage: PhotoStorage, clinic: Clinic, payment: Transaction) -> Photo:
    photo = Photo(
        clinic_id=clinic.id,
        owner_type=PhotoOwnerType.TRANSACTION,
        owner_id=payment.id,
        taken_at=payment.occurred_at,
        uploaded_by=payment.created_by,
    )
    image = draw_receipt(
        clinic.name,
        f"{payment.local_date:%d.%m.%Y}",
        payment.operation_label or "",
        f"{payment.amount:,} {payment.currency}",
    )
    return write_files(storage, photo, image)


async def insert_demo_photos(
    db_session: AsyncSession, storage: PhotoStorage, clinic: Clinic
) -> None:
    # Resetting the database leaves the previous demo clinic's files behind.
    storage.remove_clinic(clinic.id)
    today_start = clinic.get_day_start(clinic.get_local_date(get_current_time()))
    next_surgeries = await db_session.scalars(
        select(Appointment)
        .where(Appointment.kind == AppointmentKind.SURGERY, Appointment.starts_at >= today_start)
        .order_by(Appointment.starts_at)
        .limit(1)
    )
    db_session.add_all(build_gallery(storage, next_surgeries.one(), today_start))
    payments = await db_session.scalars(
        select(Transaction)
        .where(Transaction.charge_id.is_not(None))
        .order_by(Transaction.occurred_at.desc())
        .limit(RECEIPT_COUNT)
    )
    db_session.add_all([build_receipt(storage, clinic, payment) for payment in payments])
