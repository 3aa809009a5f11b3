"""What an export would hold, for the screen that offers it."""

from uuid import UUID

from pydantic import Field
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pritchel.photos.store import PhotoStore
from pritchel.schemas import Schema
from pritchel.sync.models import Appointment, Client, Horse, Photo, SyncedModel, Visit

# Estimates of the size after compression.
BASE_ARCHIVE_BYTES = 3000
BYTES_PER_RECORD = 60
BYTES_PER_PHOTO_ENTRY = 250


class ExportSummary(Schema):
    client_count: int
    horse_count: int
    appointment_count: int
    visit_count: int
    photo_count: int = Field(description="Photos whose original the server has.")
    missing_photo_count: int = Field(description="Photos whose original no device has uploaded yet.")
    table_byte_count: int = Field(description="The estimated size of the archive without photos.")
    photo_byte_count: int = Field(description="The estimated size that the photos add.")


def summarize_export(session: Session, photo_store: PhotoStore, owner_id: UUID) -> ExportSummary:
    def count_records(model: type[SyncedModel]) -> int:
        return session.execute(select(func.count()).where(model.owner_id == owner_id, ~model.deleted)).scalar_one()

    counts = {model: count_records(model) for model in (Client, Horse, Appointment, Visit, Photo)}
    uploaded_ids = session.scalars(
        select(Photo.id).where(Photo.owner_id == owner_id, ~Photo.deleted, Photo.remote_path.is_not(None))
    ).all()
    original_byte_count = photo_store.measure_originals(owner_id, uploaded_ids)
    return ExportSummary(
        client_count=counts[Client],
        horse_count=counts[Horse],
        appointment_count=counts[Appointment],
        visit_count=counts[Visit],
        photo_count=len(uploaded_ids),
        missing_photo_count=max(0, counts[Photo] - len(uploaded_ids)),
        table_byte_count=BASE_ARCHIVE_BYTES + BYTES_PER_RECORD * sum(counts.values()),
        photo_byte_count=original_byte_count + BYTES_PER_PHOTO_ENTRY * len(uploaded_ids),
    )
