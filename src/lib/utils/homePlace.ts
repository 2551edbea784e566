import type { Me, Place } from '../api/models';

export function getHomePlace(me: Me): Place {
  return {
    id: me.homePlaceId,
    label: me.homeLabel,
    lat: me.homeLat,
    lng: me.homeLng,
    timeZone: me.homeTimeZone,
    currency: me.homeCurrency,
  };
}
