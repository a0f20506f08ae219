"""When and where the sample rider rides. A date always gives the same trips."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from wattleway.core.geo import Coordinate

SYDNEY = ZoneInfo("Australia/Sydney")
HISTORY_DAY_COUNT = 100
MONDAY, SATURDAY, SUNDAY = 0, 5, 6

HOME = Coordinate(-33.9105, 151.1560)
WORK = Coordinate(-33.8650, 151.2025)
ERRANDS = [
    ("Carriageworks markets", Coordinate(-33.8940, 151.1915)),
    ("Coffee in Summer Hill", Coordinate(-33.8915, 151.1385)),
    ("Picnic at Sydney Park", Coordinate(-33.9090, 151.1840)),
]
OUTINGS = [
    ("Bondi for a swim", Coordinate(-33.8905, 151.2745)),
    ("Cooks River to Olympic Park", Coordinate(-33.8470, 151.0700)),
    ("Fish and chips at La Perouse", Coordinate(-33.9880, 151.2320)),
    ("Over the bridge to Kirribilli", Coordinate(-33.8470, 151.2130)),
    ("Botany Bay to Cronulla", Coordinate(-34.0530, 151.1540)),
    ("Centennial Park with friends", Coordinate(-33.8975, 151.2335)),
    ("Lunch at Watsons Bay", Coordinate(-33.8440, 151.2825)),
]


@dataclass(frozen=True)
class Trip:
    title: str
    started_at: datetime
    # The rider pauses at each stop between the first and the last.
    stops: tuple[Coordinate, ...]


def plan_day(day: date) -> list[Trip]:
    random = Random(day.toordinal())

    def create_trip(title: str, hour: int, *stops: Coordinate) -> Trip:
        return Trip(title, datetime.combine(day, time(hour, random.randrange(60)), SYDNEY), stops)

    if day.weekday() == SUNDAY:
        title, destination = OUTINGS[day.toordinal() // 7 % len(OUTINGS)]
        return [create_trip(title, 9, HOME, destination, HOME)]
    if day.weekday() != MONDAY and random.random() > 0.35:
        return []
    if day.weekday() == SATURDAY:
        title, destination = random.choice(ERRANDS)
        return [create_trip(title, 10, HOME, destination, HOME)]
    return [create_trip("Ride to work", 7, HOME, WORK), create_trip("Ride home", 17, WORK, HOME)]


def plan_trips(now: datetime) -> list[Trip]:
    """Return the trips that start in the `HISTORY_DAY_COUNT` days before `now`, oldest first."""
    today = now.astimezone(SYDNEY).date()
    days = (today - timedelta(days=count) for count in reversed(range(HISTORY_DAY_COUNT)))
    return [trip for day in days for trip in plan_day(day) if trip.started_at < now]
