from uuid import UUID

from pydantic import Field

from vezne.base_schema import Email, Name, RequestSchema, ResponseSchema
from vezne.clinics.schemas import ClinicRead
from vezne.members.models import Locale, MemberRole, ThemePreference
from vezne.patches import OMITTED


class MemberCreate(RequestSchema):
    id: UUID
    name: Name
    email: Email
    locale: Locale | None = None


class MemberFields(RequestSchema):
    active: bool = OMITTED
    role: MemberRole = OMITTED


class MemberPatch(MemberFields):
    expected_values: MemberFields | None = None


class MemberRead(ResponseSchema):
    id: UUID
    name: str | None
    email: str | None
    role: MemberRole
    active: bool
    has_signed_in: bool
    invitation_failed: bool = Field(
        default=False,
        exclude_if=lambda has_failed: not has_failed,
        description="Present if SMTP delivery of the invitation failed.",
    )


class ProfileFields(RequestSchema):
    name: Name = OMITTED
    locale: Locale = OMITTED
    theme: ThemePreference = OMITTED


class ProfilePatch(ProfileFields):
    expected_values: ProfileFields | None = None


class ProfileRead(MemberRead):
    clinic_id: UUID
    name: str
    email: str
    locale: Locale
    theme: ThemePreference


class MeRead(ResponseSchema):
    member: ProfileRead
    clinic: ClinicRead
    support_email: str | None
