"""The league's rules. Those in SQL are shared by the standing and the close, so both agree."""

from datetime import UTC, date, datetime, time, timedelta

GROUP_SIZE = 30
TOP_TIER = 10
DAILY_XP_CAP = 500
WEEK = timedelta(days=7)

RANK_ORDER = "weekly_xp DESC, reached_at, seat"

# Needs `tier`, `weekly_xp`, `rank` and `size`. Gives 1 for up, -1 for down and 0 for staying.
TIER_CHANGE = f"""
    CASE
        WHEN rank <= CASE WHEN size >= 10 THEN 5 ELSE (size + 2) / 3 END
            THEN (weekly_xp > 0 AND tier < {TOP_TIER})::int
        WHEN rank > size - CASE WHEN size >= 10 THEN 5 ELSE size / 3 END
            THEN -(tier > 1)::int
        ELSE 0
    END
"""


def weekly_xp_sql(user_id: str, week_start: str) -> str:
    """A subquery for a week's capped XP. Both arguments are SQL expressions, never input."""
    return f"""(
        SELECT coalesce(sum(day_xp), 0)::int FROM (
            SELECT least(sum(amount), {DAILY_XP_CAP}) AS day_xp FROM xp_events
            WHERE xp_events.user_id = {user_id} AND NOT voided
              AND earned_at >= {week_start} AND earned_at < {week_start} + 7
            GROUP BY earned_at::date
        ) AS days
    )"""


def week_of(moment: datetime) -> date:
    day = moment.astimezone(UTC).date()
    return day - timedelta(days=day.weekday())


def week_end(week_start: date) -> datetime:
    return datetime.combine(week_start + WEEK, time(), UTC)
