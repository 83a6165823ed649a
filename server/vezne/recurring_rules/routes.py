from fastapi import APIRouter

router = APIRouter(tags=["recurring-rules"])
