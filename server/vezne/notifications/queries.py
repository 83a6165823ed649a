"""A member's paginated list of notifications."""

from collections import defaultdict
from datetime import date

from pydantic import TypeAdapter
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vezne.members.models import Member
from vezne.money import TransactionType
from vezne.notifications.models import Notification
from vezne.notifications.schemas import (
    EndOfDayNotification,
    EndOfDayTotals,
    NotificationFilters,
    NotificationId,
    NotificationRead,
)
from vezne.pagination import Keyset, Page, fetch_page
from vezne.transactions.models import Transaction

NEWEST_FIRST = Keyset((Notification.id,), TypeAdapter(tuple[NotificationId]), descending=True)


async def sum_daily_totals(
    db_session: AsyncSession, dates: list[date]
) -> defaultdict[date, list[EndOfDayTotals]]:
    income, expense = (
        func.coalesce(func.sum(Transaction.amount).filter(Transaction.type == transaction_type), 0)
        for transaction_type in (TransactionType.INCOME, TransactionType.EXPENSE)
    )
    rows = await db_session.execute(
        select(
            Transaction.local_date,
            Transaction.currency,
            income.label("income"),
            expense.label("expense"),
            (income - expense).label("net"),
        )
        .where(Transaction.deleted_at.is_(None), Transaction.local_date.in_(dates))
        .group_by(Transaction.local_date, Transaction.currency)
        .order_by(Transaction.currency)
    )
    totals_by_date = defaultdict(list)
    for row in rows:
        totals_by_date[row.local_date].append(EndOfDayTotals.model_validate(row))
    return totals_by_date


async def list_notifications(
    db_session: AsyncSession, member: Member, filters: NotificationFilters
) -> Page[NotificationRead]:
    query = select(Notification).where(
        Notification.member_id == member.id, Notification.id > filters.after_id
    )
    if filters.unread:
        query = query.where(Notification.read_at.is_(None))
    page = await fetch_page(db_session, query, NEWEST_FIRST, filters, NotificationRead)

    # Totals are summed under the reader's row policies and never stored, so a summary reveals
    # nothing after its member is demoted or one of its transactions becomes admin_only.
    summaries = [item.root for item in page.items if isinstance(item.root, EndOfDayNotification)]
    if summaries:
        dates = [summary.parameters.date for summary in summaries]
        totals_by_date = await sum_daily_totals(db_session, dates)
        for summary in summaries:
            summary.totals = totals_by_date[summary.parameters.date]
    return page
