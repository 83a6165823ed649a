from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel, ValidationInfo, field_validator

from vezne.base_schema import ClinicDate, RequestSchema, ResponseSchema


class TransactionsExport(RequestSchema):
    kind: Literal["transactions"]
    start_date: ClinicDate
    end_date: ClinicDate

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: ClinicDate, info: ValidationInfo) -> ClinicDate:
        if end_date < info.data.get("start_date", end_date):
            raise ValueError("end_date must not be before start_date")
        return end_date


class PatientExport(RequestSchema):
    kind: Literal["patient"]
    patient_id: UUID


class ClinicExport(RequestSchema):
    kind: Literal["clinic"]


ExportScope = Annotated[
    TransactionsExport | PatientExport | ClinicExport, Field(discriminator="kind")
]


class ExportCreate(RootModel[ExportScope]):
    pass


class ExportRead(ResponseSchema):
    url: str
