from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse, StreamingResponse

from vezne.auth.dependencies import Claims, UnrestrictedWriter
from vezne.auth.permissions import require_admin
from vezne.exports import service
from vezne.exports.archive import stream_archive
from vezne.exports.schemas import ExportCreate, ExportRead, TransactionsExport
from vezne.resources import AppResources, DbSession
from vezne.signed_urls import SignedToken, UrlSigner

WORKBOOK_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
ARCHIVE_MEDIA_TYPE = "application/zip"

URL_SIGNER = UrlSigner("/exports/file", ExportCreate)

router = APIRouter(prefix="/exports", tags=["exports"])


def create_output_directory() -> Iterator[Path]:
    with TemporaryDirectory(prefix="vezne-export-") as directory:
        yield Path(directory)


# Removed after the response is sent. DbSession is closed before, so a download holds no connection.
OutputDirectory = Annotated[Path, Depends(create_output_directory, scope="request")]


@router.post("")
async def create_export(
    resources: AppResources,
    db_session: DbSession,
    claims: Claims,
    actor: UnrestrictedWriter,
    body: ExportCreate,
) -> ExportRead:
    """Log the export and return its signed URL. The file is built when that URL is requested."""
    require_admin(actor)
    await service.record_export(db_session, actor, body.root)
    return ExportRead(url=URL_SIGNER.build_url(resources, claims, body))


@router.get(
    "/file",
    response_class=Response,
    responses={200: {"content": {WORKBOOK_MEDIA_TYPE: {}, ARCHIVE_MEDIA_TYPE: {}}}},
)
async def download_export(
    resources: AppResources,
    db_session: DbSession,
    token: SignedToken,
    output_directory: OutputDirectory,
) -> Response:
    async with service.begin_snapshot(db_session):
        member, body = await URL_SIGNER.authenticate_token(resources, db_session, token)
        scope = body.root
        file_name = service.build_file_name(member, scope)
        headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
        if isinstance(scope, TransactionsExport):
            path = await service.write_period_workbook(db_session, member, scope, output_directory)
            return FileResponse(path, headers=headers, media_type=WORKBOOK_MEDIA_TYPE)
        paths = await service.prepare_archive(
            db_session, resources.photo_storage, member, scope, output_directory
        )
        return StreamingResponse(
            stream_archive(paths), headers=headers, media_type=ARCHIVE_MEDIA_TYPE
        )
