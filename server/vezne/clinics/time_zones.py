"""The time zones that the app offers. Hermes can neither list zones nor name them."""

from functools import cache
from zoneinfo import ZoneInfo

import babel
from babel.core import get_global
from babel.dates import get_timezone_location

from vezne.clinics.schemas import TIME_ZONES, TimeZoneCatalog, TimeZoneRead
from vezne.members.models import Locale

# CLDR lists fixed offsets such as Etc/GMT+3 under these codes, which are not countries.
EXCLUDED_TERRITORIES = ("001", "ZZ")


@cache
def build_time_zone_catalog(locale: Locale) -> TimeZoneCatalog:
    """List each country's zones, with the names of the city and the country in locale."""
    babel_locale = babel.Locale(locale.value)
    time_zones = [
        TimeZoneRead(
            id=zone_id,
            city=get_timezone_location(ZoneInfo(zone_id), babel_locale, return_city=True),
            country=babel_locale.territories[territory],
        )
        for territory, zone_ids in get_global("territory_zones").items()
        for zone_id in zone_ids
        if territory not in EXCLUDED_TERRITORIES and zone_id in TIME_ZONES
    ]
    return TimeZoneCatalog(time_zones=sorted(time_zones, key=lambda time_zone: time_zone.id))
