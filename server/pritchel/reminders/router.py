from fastapi import APIRouter

from pritchel.auth.dependencies import EntitledFarrier
from pritchel.dependencies import Context
from pritchel.reminders import service
from pritchel.reminders.schemas import SendRemindersRequest, SendRemindersResponse

router = APIRouter(prefix="/reminders", tags=["reminders"])


@router.post("/send")
async def send_reminders(
    body: SendRemindersRequest, farrier: EntitledFarrier, context: Context
) -> SendRemindersResponse:
    """Text the clients of tomorrow's appointments. Repeating a request sends no second text."""
    return SendRemindersResponse(results=await service.send_reminders(context, farrier.id, body.appointment_ids))
